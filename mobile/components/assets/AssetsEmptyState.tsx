import type { ReactNode } from 'react';
import { EmptyState } from '../ui/EmptyState';

/** With `hasAssets`, the list is empty only because the search matches none. */
export function AssetsEmptyState({ hasAssets }: { hasAssets: boolean }): ReactNode {
  if (hasAssets) {
    return (
      <EmptyState
        icon="search-outline"
        title="No matching assets"
        message="Try part of the name or the tag."
      />
    );
  }
  return (
    <EmptyState
      icon="pricetags-outline"
      title="No assets at this site yet"
      message="An asset that is added during a job is listed on every later visit."
    />
  );
}
