import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import { getReportBaseName } from '@fieldvouch/domain';
import type { ReportPdfResponse } from '@fieldvouch/domain';
import { addHours } from 'date-fns';
import { and, eq, gt, lte } from 'drizzle-orm';
import { reportFiles } from '../database/schema';
import type { Dependencies } from '../dependencies';
import { HttpError } from '../http/errors';
import { loadReport } from './loadReport';
import { renderReport } from './renderReport';
import type { ReportQuery } from './reportQuery';

const FILE_LIFETIME_HOURS = 1;

function getReportFileKey({ orgId, id }: { orgId: string; id: string }): string {
  return `${orgId}/reports/${id}.pdf`;
}

async function deleteExpiredReportFiles({
  database,
  fileStore,
  clock,
}: Dependencies): Promise<void> {
  const isExpired = lte(reportFiles.expiresAt, clock.now().toISOString());
  for (const file of await database.select().from(reportFiles).where(isExpired)) {
    await fileStore.deleteFile(getReportFileKey(file));
  }
  await database.delete(reportFiles).where(isExpired);
}

/** Stores the report as a PDF, after deleting the expired files of all organisations. */
export async function createReportFile(
  dependencies: Dependencies,
  query: ReportQuery,
): Promise<ReportPdfResponse> {
  const { database, fileStore, clock } = dependencies;
  const report = await loadReport(dependencies, query);
  await deleteExpiredReportFiles(dependencies);

  const file = {
    id: randomUUID(),
    orgId: query.orgId,
    baseName: getReportBaseName(query.filters),
    expiresAt: addHours(clock.now(), FILE_LIFETIME_HOURS).toISOString(),
  };
  // The row precedes the file, so that a failure between the two leaves no untracked file.
  await database.insert(reportFiles).values(file);
  await fileStore.writeFile(getReportFileKey(file), renderReport(report));
  return { pdfPath: `/reports/${file.id}/pdf` };
}

/** Throws 404 for a file that has expired or belongs to another organisation. */
export async function openReportFile(
  { database, fileStore, clock }: Dependencies,
  orgId: string,
  fileId: string,
): Promise<{ baseName: string; content: Readable }> {
  const [file] = await database
    .select()
    .from(reportFiles)
    .where(
      and(
        eq(reportFiles.id, fileId),
        eq(reportFiles.orgId, orgId),
        gt(reportFiles.expiresAt, clock.now().toISOString()),
      ),
    );
  if (!file) throw new HttpError('not_found', `Report file not found or expired: id=${fileId}`);
  return { baseName: file.baseName, content: fileStore.streamFile(getReportFileKey(file)) };
}
