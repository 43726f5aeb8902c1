import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

export const REPOSITORY_ROOT = fileURLToPath(new URL('../..', import.meta.url));
const STARTUP_TIMEOUT_MS = 150_000;

async function findFreePort() {
  const socket = createServer().listen(0, '127.0.0.1');
  await once(socket, 'listening');
  const { port } = socket.address();
  await once(socket.close(), 'close');
  return port;
}

async function waitUntilHealthy(url, childProcess) {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (childProcess.exitCode === null && Date.now() < deadline) {
    const response = await fetch(`${url}/health`).catch(() => null);
    if (response?.ok) return;
    await setTimeout(200);
  }
  childProcess.kill('SIGKILL');
  throw new Error(`Server did not start: url=${url}, exitCode=${childProcess.exitCode}`);
}

/** Runs the server entry at `entryPath` on a free loopback port, with `variables` added. */
export async function startServerProcess(entryPath, variables) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const childProcess = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, HOST: '127.0.0.1', PORT: String(port), PUBLIC_URL: url, ...variables },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitEvent = once(childProcess, 'exit');
  let output = '';
  childProcess.stdout.on('data', (chunk) => (output += chunk));
  await waitUntilHealthy(url, childProcess);

  async function handleRequest({ method, url: requestUrl, token, body }) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${url}${requestUrl}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const hasJsonBody = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      body: hasJsonBody ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  /** Resolves the exit code. */
  async function stopProcess(signal = 'SIGTERM') {
    childProcess.kill(signal);
    const [exitCode] = await exitEvent;
    return exitCode;
  }

  return { url, pid: childProcess.pid, getOutput: () => output, handleRequest, stopProcess };
}
