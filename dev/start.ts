import { spawn } from 'node:child_process';
import path from 'node:path';
import {
  buildServer,
  findFreePort,
  HOST,
  PROJECT_DIRECTORY,
  startBackend,
  stopProcess,
  VITE_CONFIG_FILE,
} from './stack';

const PREVIEW_PORT = 5173;
const SERVER_PORT = 8080;
const METRO_PORT = 8081;

const stopFunctions: (() => Promise<void>)[] = [];

async function stopAll(): Promise<void> {
  await Promise.allSettled(stopFunctions.map(stop => stop()));
  process.exit();
}

function startMetro(port: number): void {
  const cliPath = path.join(
    PROJECT_DIRECTORY,
    'node_modules/.bin/react-native',
  );
  const metro = spawn(
    cliPath,
    ['start', '--no-interactive', '--host', HOST, '--port', String(port)],
    { cwd: PROJECT_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] },
  );
  stopFunctions.push(() => stopProcess(metro));
}

async function startAll(): Promise<void> {
  const previewPort = await findFreePort(PREVIEW_PORT);
  const metroPort = await findFreePort(METRO_PORT);
  const previewUrl = `http://localhost:${previewPort}`;
  startMetro(metroPort);

  console.log('Building the server…');
  const executablePath = path.join(PROJECT_DIRECTORY, 'server/bin/api');
  await buildServer(executablePath);
  const backend = await startBackend({
    executablePath,
    serverPort: await findFreePort(Number(process.env.PORT ?? SERVER_PORT)),
    upstreamPort: 0,
    publicUrl: previewUrl,
    serverOutput: 'inherit',
  });
  stopFunctions.push(backend.stop);

  const { createServer } = await import('vite');
  const preview = await createServer({
    configFile: VITE_CONFIG_FILE,
    clearScreen: false,
    server: {
      host: HOST,
      port: previewPort,
      strictPort: true,
      proxy: backend.proxy,
    },
  });
  stopFunctions.push(preview.close);
  await preview.listen();

  console.log(`
  Preview    ${previewUrl}
  Server     ${backend.serverUrl}
  Metro      http://${HOST}:${metroPort}
  Providers  ${backend.upstreamUrl}

  Press Ctrl-C to stop.
`);
  if (!backend.isDatabaseUp) {
    console.log(
      '  PostgreSQL is not reachable, so crash reports are not stored. Start it, or set DATABASE_URL.\n',
    );
  }
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, stopAll);
}
startAll().catch(error => {
  console.error(error);
  process.exitCode = 1;
  return stopAll();
});
