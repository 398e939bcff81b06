/** Checks what can be checked of the Android project without the Android SDK. */
import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import { checkModule } from './android/module-checks';
import {
  ANDROID_SOURCE_DIRECTORY,
  readSourceFiles,
  runNodeScript,
  type SourceFile,
} from './android/project';
import {
  checkCodeReferences,
  checkResourceReferences,
} from './android/reference-checks';

const OUTPUT_DIRECTORY = 'build/codegen';

/** Runs the two scripts that Gradle runs; `react-native codegen` ignores `javaPackageName`. */
function generateSpecs(): SourceFile[] {
  const { codegenConfig } = JSON.parse(readFileSync('package.json', 'utf8'));
  const schemaPath = `${OUTPUT_DIRECTORY}/schema.json`;
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  runNodeScript(
    '@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
    ['--platform=android', schemaPath, codegenConfig.jsSrcsDir],
  );
  runNodeScript('react-native/scripts/generate-specs-cli.js', [
    '--platform=android',
    `--schemaPath=${schemaPath}`,
    `--outputDir=${OUTPUT_DIRECTORY}`,
    `--libraryName=${codegenConfig.name}`,
    `--javaPackageName=${codegenConfig.android.javaPackageName}`,
    `--libraryType=${codegenConfig.type}`,
  ]);
  return readSourceFiles(`${OUTPUT_DIRECTORY}/java`, '.java');
}

const specs = generateSpecs();
const kotlinFiles = readSourceFiles(ANDROID_SOURCE_DIRECTORY, '.kt');
const files = [
  ...kotlinFiles,
  ...readSourceFiles(ANDROID_SOURCE_DIRECTORY, '.xml'),
];
const problems = [
  ...specs.flatMap(spec => checkModule(spec, kotlinFiles)),
  ...checkCodeReferences(files, specs),
  ...checkResourceReferences(files),
];

problems.forEach(problem => console.error(problem));
console.log(
  `${specs.length} native modules and ${files.length} files checked: ${problems.length} problems`,
);
process.exitCode = problems.length > 0 ? 1 : 0;
