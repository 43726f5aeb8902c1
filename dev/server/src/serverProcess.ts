import { spawn } from 'node:child_process';
import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import type { AddressInfo } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import type { TestRequest, TestResponse } from '@fieldvouch/fakes';

export const REPOSITORY_ROOT = fileURLToPath(new URL('../../..', import.meta.url));
const STARTUP_TIMEOUT_MS = 150_000;

export interface ServerProcess {
  url: string;
  pid: number | undefined;
  /** Returns everything written to standard output so far. */
  getOutput(): string;
  handleRequest(request: TestRequest): Promise<TestResponse>;
  /** Resolves the exit code, or null when the signal ended the process. */
  stopProcess(signal?: NodeJS.Signals): Promise<number | null>;
}

async function findFreePort(): Promise<number> {
  const socket = createServer().listen(0, '127.0.0.1');
  await once(socket, 'listening');
  const { port } = socket.address() as AddressInfo;
  await once(socket.close(), 'close');
  return port;
}

async function waitUntilHealthy(url: string, childProcess: ChildProcess): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (childProcess.exitCode === null && Date.now() < deadline) {
    const response = await fetch(`${url}/health`).catch(() => null);
    if (response?.ok) return;
    await setTimeout(200);
  }
  childProcess.kill('SIGKILL');
  throw new Error(`Server did not start: url=${url}, exitCode=${childProcess.exitCode}`);
}

async function sendHttpRequest(
  origin: string,
  { method, url, token, body }: TestRequest,
): Promise<TestResponse> {
  const isFormData = body instanceof FormData;
  const response = await fetch(`${origin}${url}`, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && !isFormData && { 'content-type': 'application/json' }),
    },
    body: isFormData ? body : JSON.stringify(body),
  });
  const hasJsonBody = response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    body: hasJsonBody ? await response.json() : Buffer.from(await response.arrayBuffer()),
  };
}

/** Runs a server's command on a free loopback port, with `variables` added. */
export async function startServerCommand(
  [command, ...commandArguments]: [string, ...string[]],
  variables: Record<string, string>,
  rootDirectory: string,
): Promise<ServerProcess> {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const childProcess = spawn(command, commandArguments, {
    cwd: rootDirectory,
    env: { ...process.env, HOST: '127.0.0.1', PORT: String(port), PUBLIC_URL: url, ...variables },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closeEvent = once(childProcess, 'close');
  let output = '';
  childProcess.stdout.on('data', (chunk) => (output += chunk));
  await waitUntilHealthy(url, childProcess);

  return {
    url,
    pid: childProcess.pid,
    getOutput: () => output,
    handleRequest: (request) => sendHttpRequest(url, request),
    async stopProcess(signal = 'SIGTERM') {
      childProcess.kill(signal);
      const [exitCode] = await closeEvent;
      return exitCode;
    },
  };
}

export function startServerProcess(
  entryPath: string,
  variables: Record<string, string>,
): Promise<ServerProcess> {
  return startServerCommand(
    [process.execPath, '--import', 'tsx', entryPath],
    variables,
    REPOSITORY_ROOT,
  );
}
