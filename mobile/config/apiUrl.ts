/**
 * Returns the value of `EXPO_PUBLIC_API_URL` without a trailing slash. `isHttpAllowed` is for
 * development builds: a release build blocks cleartext requests, so it would always be offline.
 */
export function parseApiUrl(
  value: string | undefined,
  { isHttpAllowed }: { isHttpAllowed: boolean },
): string {
  const apiUrl = (value ?? '').trim().replace(/\/+$/, '');
  if (!/^https?:\/\/[^\s?#]+$/i.test(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the server's URL when the app is bundled, such as https://audits.example.com: received=${value}`,
    );
  }
  if (!isHttpAllowed && !/^https:/i.test(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must use https in a release build: received=${value}`);
  }
  return apiUrl;
}
