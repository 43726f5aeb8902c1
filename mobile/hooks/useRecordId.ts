import { useState } from 'react';
import { useAdapters } from './useRuntime';

/** Returns `existingId`, or one new id for the life of a form, so a repeated save adds no record. */
export function useRecordId(existingId: string | undefined): string {
  const adapters = useAdapters();
  const [id] = useState(() => existingId ?? adapters.createId());
  return id;
}
