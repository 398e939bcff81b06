import { rm } from 'node:fs/promises';
import { buildServer, VITE_CONFIG_FILE } from '../../../dev/stack';
import { getBuildPaths } from './build-paths';

/** Builds the production preview and the server once, and deletes both afterwards. */
export default async function buildStack() {
  const { directory, previewDirectory, executablePath } = getBuildPaths();
  const { build } = await import('vite');
  await Promise.all([
    buildServer(executablePath),
    build({
      configFile: VITE_CONFIG_FILE,
      logLevel: 'error',
      build: { outDir: previewDirectory },
    }),
  ]);
  return () => rm(directory, { recursive: true });
}
