import { ok as assertTrue, deepEqual as assertEqual } from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { DEMO_PASSWORD, DEMO_USERS } from '@fieldvouch/dev-server/demo/logins';
import { REPOSITORY_ROOT } from '@fieldvouch/dev-server/serverProcess';

// Fails when an exported bundle holds a test login or development code, and prints the sizes.

const EXPORT_DIRECTORY = path.join(REPOSITORY_ROOT, 'mobile/dist');
const TEST_LOGIN_STRINGS = [DEMO_PASSWORD, ...Object.values(DEMO_USERS).map(({ email }) => email)];
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|mobile\/tests|node_modules\/(react-native-web|sql\.js))\//;

interface PlatformFiles {
  bundle: string;
  assets: { path: string }[];
}

function readExportedFile(filePath: string): Buffer {
  return readFileSync(path.join(EXPORT_DIRECTORY, filePath));
}

function formatTotalSize(filePaths: string[]): string {
  const sizes = [...new Set(filePaths)].map(
    (filePath) => statSync(path.join(EXPORT_DIRECTORY, filePath)).size,
  );
  return `${(sizes.reduce((total, size) => total + size, 0) / 1e6).toFixed(2)} MB`;
}

const { fileMetadata } = JSON.parse(readExportedFile('metadata.json').toString());
for (const platform of ['android', 'ios']) {
  const { bundle, assets }: PlatformFiles = fileMetadata[platform];
  const bytecode = readExportedFile(bundle);
  const sources: string[] = JSON.parse(readExportedFile(`${bundle}.map`).toString()).sources;

  assertTrue(
    sources.includes('/mobile/index.tsx'),
    `Source paths are not relative to the repository: platform=${platform}`,
  );
  assertEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );
  assertEqual(
    TEST_LOGIN_STRINGS.filter((text) => bytecode.includes(text)),
    [],
  );
  console.log(
    `${platform}: bundle ${formatTotalSize([bundle])}, assets ${formatTotalSize(assets.map((asset) => asset.path))}, no development code`,
  );
}
