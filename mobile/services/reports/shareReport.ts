import { getReportBaseName, reportPdfResponseSchema } from '@fieldvouch/domain';
import type { Report, ReportFilters } from '@fieldvouch/domain';
import { TRANSFER_TIMEOUT_MS } from '../api/apiClient';
import type { ServiceContext } from '../context';
import { formatReportCsv } from './reportCsv';

export function shareReportCsv({ adapters }: ServiceContext, report: Report): Promise<void> {
  return adapters.sharing.shareTextFile(
    { name: `${getReportBaseName(report.filters)}.csv`, mimeType: 'text/csv' },
    formatReportCsv(report),
  );
}

export async function shareReportPdf(
  { adapters, apiClient }: ServiceContext,
  filters: ReportFilters,
): Promise<void> {
  const { pdfPath } = await apiClient.sendRequest(
    { method: 'POST', url: '/reports/pdf', data: filters, timeout: TRANSFER_TIMEOUT_MS },
    reportPdfResponseSchema,
  );
  await adapters.sharing.shareDownloadedFile(
    { name: `${getReportBaseName(filters)}.pdf`, mimeType: 'application/pdf' },
    apiClient.getDownloadSource(pdfPath),
  );
}
