import type { SignatureKind } from '../schemas/enums';
import type { Signature } from '../schemas/jobRecords';

/**
 * Returns the signature of `kind` that covers a job's latest Submit or Approve: the highest
 * `jobVersion`, then the author `userId` (who made that transition), then the latest `signedAt`.
 */
export function findEffectiveSignature(
  signatures: Signature[],
  kind: SignatureKind,
  userId: string | null,
): Signature | null {
  const [signature] = signatures
    .filter((candidate) => candidate.kind === kind)
    .sort(
      (left, right) =>
        right.jobVersion - left.jobVersion ||
        Number(right.authorId === userId) - Number(left.authorId === userId) ||
        right.signedAt.localeCompare(left.signedAt),
    );
  return signature ?? null;
}
