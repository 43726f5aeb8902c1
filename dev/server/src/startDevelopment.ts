import { networkInterfaces } from 'node:os';
import { runCommand } from '@fieldvouch/server/command';
import { concurrently } from 'concurrently';
import { createDatabaseIfAbsent } from './databases';
import { API_PORT, METRO_PORT, PREVIEW_PORT, readDevelopmentConfig } from './environment';

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  return (
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost'
  );
}

await runCommand(async () => {
  // Fails here, with one line of advice, before the bundlers start printing.
  await createDatabaseIfAbsent(readDevelopmentConfig().databaseUrl);

  const phoneApiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${findLanAddress()}:${API_PORT}`;
  const metroHost = new URL(phoneApiUrl).hostname;
  const expoEnvironment = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none' };
  console.log(`Browser preview   http://localhost:${PREVIEW_PORT}`);
  console.log(`Metro for a phone http://${metroHost}:${METRO_PORT}`);
  console.log(`API for a phone   ${phoneApiUrl}`);

  const { result } = concurrently(
    [
      {
        name: 'api',
        command: 'tsx watch --clear-screen=false dev/server/src/main.ts',
        env: { PORT: API_PORT },
      },
      {
        name: 'phone',
        cwd: 'mobile',
        command: `expo start --dev-client --port ${METRO_PORT}`,
        env: {
          ...expoEnvironment,
          EXPO_PUBLIC_API_URL: phoneApiUrl,
          REACT_NATIVE_PACKAGER_HOSTNAME: metroHost,
        },
      },
      {
        name: 'preview',
        cwd: 'dev/preview',
        command: `expo start --web --port ${PREVIEW_PORT}`,
        env: { ...expoEnvironment, REACT_NATIVE_PACKAGER_HOSTNAME: 'localhost' },
      },
    ],
    { killOthersOn: ['failure', 'success'] },
  );
  await result.catch(() => {
    process.exitCode = 1;
  });
});
