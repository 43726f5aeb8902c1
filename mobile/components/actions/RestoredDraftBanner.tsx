import type { ReactNode } from 'react';
import { Banner } from '../ui/Banner';

export function RestoredDraftBanner(): ReactNode {
  return (
    <Banner
      tone="information"
      message="You started this earlier and did not finish. What you entered is still here."
    />
  );
}
