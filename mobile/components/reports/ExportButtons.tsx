import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCommand } from '@/hooks/useCommand';
import type { ReportState } from '@/hooks/useReport';
import { useIsOnline, useServiceContext } from '@/hooks/useSession';
import { shareReportCsv, shareReportPdf } from '@/services/reports/shareReport';
import { ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { IconText } from '../ui/IconText';
import { WrapRow } from '../ui/WrapRow';

type ExportFormat = 'csv' | 'pdf';

export function ExportButtons({ reportState }: { reportState: ReportState }): ReactNode {
  const context = useServiceContext();
  const isOnline = useIsOnline();
  const [lastFormat, setLastFormat] = useState<ExportFormat>('csv');

  const exportReport = useCommand(async (format: ExportFormat) => {
    setLastFormat(format);
    // Reloading first makes the screen show what the file holds.
    const report = await reportState.reloadReport();
    if (format === 'csv') await shareReportCsv(context, report);
    else await shareReportPdf(context, report.filters);
  });
  const isDisabled = !isOnline || reportState.report === null || exportReport.isPending;

  return (
    <>
      <ErrorBanner message={exportReport.errorMessage} />
      {!isOnline && <IconText icon="cloud-offline-outline">Connect to export</IconText>}
      <WrapRow>
        <Button
          variant="secondary"
          label="Export CSV"
          isDisabled={isDisabled}
          isPending={exportReport.isPending && lastFormat === 'csv'}
          onPress={() => exportReport.run('csv')}
          style={styles.button}
        />
        <Button
          label="Export PDF"
          isDisabled={isDisabled}
          isPending={exportReport.isPending && lastFormat === 'pdf'}
          onPress={() => exportReport.run('pdf')}
          style={styles.button}
        />
      </WrapRow>
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, alignSelf: 'stretch' } });
