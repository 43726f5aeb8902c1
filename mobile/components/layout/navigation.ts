import { router } from 'expo-router';

/** Goes back, or to My Jobs when a link opened the screen with nothing beneath it. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
