export interface Progress {
  completedCount: number;
  totalCount: number;
}

/** A pull has no total, because the server reports only whether another page follows. */
export type SyncProgress = ({ phase: 'push' } & Progress) | { phase: 'pull'; jobCount: number };
