import { findFreePort, HOST, startBackend } from '../../../dev/stack';
import { getBuildPaths } from './build-paths';

/**
 * Two ports for each worker, below the ephemeral range. A port that the system
 * picks can go to another socket between the check and the server's start.
 */
const PREFERRED_PORT = 20_000 + (process.pid % 5_000) * 2;

/** Serves the built preview with a server and providers of its own, on free ports. */
export async function startStack() {
  const { previewDirectory, executablePath } = getBuildPaths();
  const { preview } = await import('vite');
  const port = await findFreePort(PREFERRED_PORT);
  const previewUrl = `http://localhost:${port}`;
  const backend = await startBackend({
    executablePath,
    serverPort: await findFreePort(PREFERRED_PORT + 1),
    upstreamPort: 0,
    publicUrl: previewUrl,
    serverOutput: 'ignore',
  });
  const previewServer = await preview({
    configFile: false,
    logLevel: 'silent',
    build: { outDir: previewDirectory },
    preview: { host: HOST, port, strictPort: true, proxy: backend.proxy },
  });
  return {
    previewUrl,
    serverUrl: backend.serverUrl,
    upstreamUrl: backend.upstreamUrl,
    async stop() {
      await previewServer.close();
      await backend.stop();
    },
  };
}

export type Stack = Awaited<ReturnType<typeof startStack>>;
