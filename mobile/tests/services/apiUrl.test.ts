import { expect, it } from 'vitest';
import { parseApiUrl } from '@/config/apiUrl';

const RELEASE_OPTIONS = { isHttpAllowed: false };

it.each([
  ['https://audits.example.com', 'https://audits.example.com'],
  [' https://audits.example.com/ ', 'https://audits.example.com'],
  ['https://example.com:8443/api/', 'https://example.com:8443/api'],
])('parses "%s" as %s', (value, expectedUrl) => {
  expect(parseApiUrl(value, RELEASE_OPTIONS)).toBe(expectedUrl);
});

it.each([undefined, '', 'audits.example.com', 'https://', 'https://example.com?key=1'])(
  'names the variable when its value is %j',
  (value) => {
    expect(() => parseApiUrl(value, RELEASE_OPTIONS)).toThrow(
      "EXPO_PUBLIC_API_URL must be the server's URL",
    );
  },
);

it('refuses http in a release build', () => {
  expect(() => parseApiUrl('http://example.com', RELEASE_OPTIONS)).toThrow('must use https');
});

it('accepts http in a development build', () => {
  expect(parseApiUrl('http://localhost:3000', { isHttpAllowed: true })).toBe(
    'http://localhost:3000',
  );
});
