import type { SourceFile } from './project';

const JAVA_METHOD = /public abstract ((?:@Nullable )?\w+) (\w+)\((.*?)\);/g;
const KOTLIN_OVERRIDE = /override fun (\w+)\(([^)]*)\)(?:: ([\w?]+))?/g;
const KOTLIN_TYPES: Record<string, string> = {
  boolean: 'Boolean',
  double: 'Double',
  void: 'Unit',
};

function toKotlinType(javaType: string): string {
  const name = javaType.replace('@Nullable ', '');
  return (KOTLIN_TYPES[name] ?? name) + (name === javaType ? '' : '?');
}

function splitParameters(parameters: string): string[] {
  return parameters
    .split(',')
    .map(parameter => parameter.trim())
    .filter(Boolean);
}

/** Lists a generated spec's methods as Kotlin signatures: `name(a: Type): Type`. */
function listSpecSignatures(spec: SourceFile): string[] {
  return [...spec.text.matchAll(JAVA_METHOD)].map(([, returnType, name, parameters]) => {
    const kotlinParameters = splitParameters(parameters).map(parameter => {
      const nameIndex = parameter.lastIndexOf(' ');
      return `${parameter.slice(nameIndex + 1)}: ${toKotlinType(parameter.slice(0, nameIndex))}`;
    });
    return `${name}(${kotlinParameters.join(', ')}): ${toKotlinType(returnType)}`;
  });
}

function listOverrideSignatures(module: SourceFile): string[] {
  return [...module.text.matchAll(KOTLIN_OVERRIDE)].map(
    ([, name, parameters, returnType = 'Unit']) => `${name}(${splitParameters(parameters).join(', ')}): ${returnType}`,
  );
}

/** Checks that a registered Kotlin class overrides every method of `spec`. */
export function checkModule(spec: SourceFile, kotlinFiles: SourceFile[]): string[] {
  const module = kotlinFiles.find(file => new RegExp(`:\\s+${spec.name}\\(`).test(file.text));
  if (!module) {
    return [`no Kotlin class extends ${spec.name}`];
  }
  const overrides = listOverrideSignatures(module);
  const problems = listSpecSignatures(spec)
    .filter(signature => !overrides.includes(signature))
    .map(signature => `${module.path} must override ${signature}`);

  const registration = `${spec.name}.NAME to ::${module.name},`;
  const reactPackage = kotlinFiles.find(file => file.name === 'KeyhopPackage');
  if (!reactPackage?.text.includes(registration)) {
    problems.push(`KeyhopPackage.kt must contain "${registration}"`);
  }
  return problems;
}
