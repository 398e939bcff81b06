import { findFreePort, HOST, startBackend } from '../../../dev/stack';
import { getBuildPaths } from './build-paths';

/** Serves the built preview with a server and providers of its own, on free ports. */
export async function startStack() {
  const { previewDirectory, executablePath } = getBuildPaths();
  const { preview } = await import('vite');
  const port = await findFreePort();
  const previewUrl = `http://localhost:${port}`;
  const backend = await startBackend({
    executablePath,
    serverPort: await findFreePort(),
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
