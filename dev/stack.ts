import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import type { ApiSchemas } from '../src/services/backend';
import { startUpstream } from './upstream/server';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
export const VITE_CONFIG_FILE = path.join(__dirname, 'preview/vite.config.mts');
export const HOST = '127.0.0.1';

const DEFAULT_DATABASE_URL =
  'postgres://postgres@127.0.0.1:5432/postgres?sslmode=disable';
const SERVER_ROUTES = [
  '/suggest',
  '/integrations',
  '/oauth',
  '/crash',
  '/healthz',
];
const START_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 25;

export interface BackendOptions {
  executablePath: string;
  serverPort: number;
  upstreamPort: number;
  /** The preview's origin, to which providers redirect. */
  publicUrl: string;
  serverOutput: 'inherit' | 'ignore';
}

export interface BackendStack {
  serverUrl: string;
  upstreamUrl: string;
  isDatabaseUp: boolean;
  /** Vite's proxy table, which puts both servers on the preview's origin. */
  proxy: Record<string, string>;
  stop(): Promise<void>;
}

/** Returns `preferredPort` if it is free, and else a port that the system picks. */
export async function findFreePort(preferredPort = 0): Promise<number> {
  const server = createServer();
  try {
    await once(server.listen(preferredPort, HOST), 'listening');
  } catch (error) {
    if (preferredPort === 0) {
      throw error;
    }
    return findFreePort();
  }
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

export async function buildServer(executablePath: string): Promise<void> {
  await promisify(execFile)(
    'go',
    ['build', '-o', executablePath, './cmd/api'],
    {
      cwd: path.join(PROJECT_DIRECTORY, 'server'),
    },
  );
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (isRunning(child)) {
    const exited = once(child, 'exit');
    child.kill();
    await exited;
  }
}

async function waitForHealth(
  server: ChildProcess,
  serverUrl: string,
): Promise<ApiSchemas['Health']> {
  const signal = AbortSignal.timeout(START_TIMEOUT_MS);
  while (isRunning(server) && !signal.aborted) {
    const response = await fetch(`${serverUrl}/healthz`, { signal }).catch(
      () => null,
    );
    if (response?.ok) {
      return response.json();
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(
    `${serverUrl}/healthz did not answer; server exit code: ${server.exitCode}`,
  );
}

/** Starts the stand-in providers and the Go server, and waits until both answer. */
export async function startBackend(
  options: BackendOptions,
): Promise<BackendStack> {
  const upstream = await startUpstream(options.upstreamPort);
  const serverUrl = `http://${HOST}:${options.serverPort}`;
  const server = spawn(options.executablePath, {
    stdio: ['ignore', options.serverOutput, options.serverOutput],
    env: {
      DATABASE_URL: DEFAULT_DATABASE_URL,
      ...process.env,
      ...upstream.serverEnvironment,
      HOST,
      PORT: String(options.serverPort),
      PUBLIC_URL: options.publicUrl,
    },
  });

  async function stop(): Promise<void> {
    await Promise.all([upstream.close(), stopProcess(server)]);
  }

  const health = await waitForHealth(server, serverUrl).catch(async error => {
    await stop();
    throw error;
  });
  return {
    serverUrl,
    upstreamUrl: upstream.url,
    isDatabaseUp: health.database === 'up',
    proxy: {
      ...Object.fromEntries(SERVER_ROUTES.map(route => [route, serverUrl])),
      '/switches': upstream.url,
    },
    stop,
  };
}
