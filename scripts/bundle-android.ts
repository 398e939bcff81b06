/** Builds the release bundle and its source map with the steps and flags of React Native's Gradle plugin. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { runNodeScript } from './android/project';

const OUTPUT_DIRECTORY = 'build/android';
const MAX_BYTECODE_BYTES = 6_000_000;
const FORBIDDEN_DIRECTORIES = ['dev', 'test'];
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const bytecodePath = `${OUTPUT_DIRECTORY}/index.android.bundle`;
const javaScriptPath = `${OUTPUT_DIRECTORY}/intermediates/index.android.bundle`;
const packagerMapPath = `${javaScriptPath}.packager.map`;
const sourceMapPath = `${bytecodePath}.map`;

function bundleJavaScript(): void {
  runNodeScript('react-native/cli.js', [
    'bundle',
    '--platform=android',
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${javaScriptPath}`,
    `--sourcemap-output=${packagerMapPath}`,
    `--assets-dest=${OUTPUT_DIRECTORY}/res`,
  ]);
}

function checkBundledModules(): void {
  const { sections } = JSON.parse(readFileSync(packagerMapPath, 'utf8')) as {
    sections: { map: { sources: string[] } }[];
  };
  const forbiddenModules = sections
    .flatMap(section => section.map.sources)
    .map(source => path.relative('.', source))
    .filter(source =>
      FORBIDDEN_DIRECTORIES.includes(source.split(path.sep)[0]),
    );
  if (forbiddenModules.length > 0) {
    throw new Error(
      `the release bundle must hold no module from dev/ or test/, got ${forbiddenModules.join(', ')}`,
    );
  }
}

function compileBytecode(): void {
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
    [
      '-w',
      '-emit-binary',
      '-max-diagnostic-width=80',
      '-out',
      bytecodePath,
      javaScriptPath,
      '-O',
      '-output-source-map',
    ],
    { stdio: 'inherit' },
  );
  // The composed map replaces the compiler's, which hermesc writes to the same path.
  runNodeScript('react-native/scripts/compose-source-maps.js', [
    packagerMapPath,
    sourceMapPath,
    '-o',
    sourceMapPath,
  ]);
}

function checkBytecodeSize(): void {
  const { size } = statSync(bytecodePath);
  console.log(`${bytecodePath}: ${(size / 1e6).toFixed(2)} MB of bytecode`);
  if (size >= MAX_BYTECODE_BYTES) {
    throw new Error(
      `bytecode must be under ${MAX_BYTECODE_BYTES} bytes, got ${size}`,
    );
  }
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(path.dirname(javaScriptPath), { recursive: true });
bundleJavaScript();
checkBundledModules();
compileBytecode();
checkBytecodeSize();
