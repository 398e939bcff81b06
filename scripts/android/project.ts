import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const ANDROID_SOURCE_DIRECTORY = 'android/app/src/main';

export interface SourceFile {
  path: string;
  /** The file name without its extension. */
  name: string;
  text: string;
}

/** Runs a script of an installed package, and throws when it fails. */
export function runNodeScript(packagePath: string, args: string[]): void {
  execFileSync(process.execPath, [`node_modules/${packagePath}`, ...args], { stdio: 'inherit' });
}

/** Reads every file below `directory` that has `extension`. */
export function readSourceFiles(directory: string, extension: string): SourceFile[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(relativePath => relativePath.endsWith(extension))
    .map(relativePath => path.join(directory, relativePath))
    .map(filePath => ({
      path: filePath,
      name: path.basename(filePath, extension),
      text: readFileSync(filePath, 'utf8'),
    }));
}
