import { router } from 'expo-router';

/** Goes back, or to My Jobs when a link opened the screen with nothing beneath it. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Above the drawer it pushes a screen, so that Back returns to the job or form that was open. */
export function openSyncStatus(): void {
  router.navigate(router.canDismiss() ? '/sync-details' : '/sync-status');
}
