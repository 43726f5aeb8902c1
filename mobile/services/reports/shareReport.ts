import { getReportBaseName, reportPdfResponseSchema } from '@fieldvouch/domain';
import type { Report, ReportFilters } from '@fieldvouch/domain';
import { TRANSFER_TIMEOUT_MS } from '../api/apiClient';
import type { ServiceContext } from '../context';
import { sharePdf } from '../sharePdf';
import { formatReportCsv } from './reportCsv';

export function shareReportCsv({ adapters }: ServiceContext, report: Report): Promise<void> {
  return adapters.sharing.shareTextFile(
    { name: `${getReportBaseName(report.filters)}.csv`, mimeType: 'text/csv' },
    formatReportCsv(report),
  );
}

export async function shareReportPdf(
  context: ServiceContext,
  filters: ReportFilters,
): Promise<void> {
  const { pdfPath } = await context.apiClient.sendRequest(
    { method: 'POST', url: '/reports/pdf', data: filters, timeout: TRANSFER_TIMEOUT_MS },
    reportPdfResponseSchema,
  );
  await sharePdf(context, getReportBaseName(filters), pdfPath);
}
