import path from 'node:path';

/** Where this run's global setup puts its builds. */
export function getBuildPaths() {
  const directory = path.join(process.env.E2E_RUN_DIRECTORY!, 'build');
  return {
    directory,
    previewDirectory: path.join(directory, 'preview'),
    executablePath: path.join(directory, 'api'),
  };
}
