import { and, eq, max } from 'drizzle-orm';
import type { Executor } from '../database/connection';
import { certificates } from '../database/schema';

/** The sequence comes from the stored certificates, so a failed publication cannot leave a gap. */
export async function selectNextSequence(
  executor: Executor,
  orgId: string,
  year: number,
): Promise<number> {
  const [latest] = await executor
    .select({ sequence: max(certificates.sequence) })
    .from(certificates)
    .where(and(eq(certificates.orgId, orgId), eq(certificates.year, year)));
  return (latest?.sequence ?? 0) + 1;
}

export function formatCertificateNumber(prefix: string, year: number, sequence: number): string {
  return `${prefix}-${year}-${String(sequence).padStart(4, '0')}`;
}
