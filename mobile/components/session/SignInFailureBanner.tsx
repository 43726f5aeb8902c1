import type { ReactNode } from 'react';
import type { ApiError } from '@/services/api/apiError';
import { Banner } from '../ui/Banner';

export function SignInFailureBanner({ error }: { error: ApiError }): ReactNode {
  if (error.kind !== 'rejected') {
    return (
      <Banner
        tone="fail"
        title="Can't reach the server"
        message="Signing in needs a connection. Check yours, then tap Retry."
      />
    );
  }
  if (error.code === 'too_many_requests') {
    return (
      <Banner tone="fail" title="Too many attempts" message="Wait 15 minutes, then try again." />
    );
  }
  return (
    <Banner
      tone="fail"
      title="Ask your administrator for access"
      message="If you have an account, check your email and password."
    />
  );
}
