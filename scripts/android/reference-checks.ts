import path from 'node:path';
import type { SourceFile } from './project';

const NAMESPACE = 'app.keyhop';
const GENERATED_CLASSES = [`${NAMESPACE}.BuildConfig`, `${NAMESPACE}.R`];

const PACKAGE_DECLARATION = /^package ([\w.]+)/m;
const TOP_LEVEL_DECLARATION =
  /^(?!private)(?:\w+ )*(?:class|interface|object|typealias|val|fun) (?:<[^>]*> )?(?:[\w?]+\.)?(\w+)/gm;
const OWN_IMPORT = /^import (app\.keyhop\.[\w.]+)/gm;
const XML_CLASS_REFERENCES = [
  /<(?:application|activity|service|receiver|provider)\s[^>]*?android:name="([\w.]+)"/g,
  /android:target(?:Activity|Class)="([\w.]+)"/g,
];
const RESOURCE_REFERENCES = [/[">]@(\w+)\/([\w.]+)/g, /(?<![\w.])R\.(\w+)\.(\w+)/g];
const RESOURCE_DECLARATIONS = [/<(string|color|style|dimen) name="([\w.]+)"/g, /@\+(id)\/(\w+)/g];

/** Lists the matches of `patterns`, each as its groups joined by a slash. */
function listMatches(text: string, patterns: RegExp[]): string[] {
  return patterns.flatMap(pattern => [...text.matchAll(pattern)].map(match => match.slice(1).join('/')));
}

function listUndeclared(
  files: SourceFile[],
  listReferences: (text: string) => string[],
  declarations: string[],
): string[] {
  return files.flatMap(file =>
    listReferences(file.text)
      .filter(reference => !declarations.includes(reference))
      .map(reference => `${file.path} refers to the undeclared ${reference}`),
  );
}

function listOwnReferences(text: string): string[] {
  return listMatches(text, [OWN_IMPORT, ...XML_CLASS_REFERENCES])
    .map(name => (name.startsWith('.') ? NAMESPACE + name : name))
    .filter(name => name.startsWith(`${NAMESPACE}.`));
}

/** Checks that Keyhop's own classes in XML, and its own imports in Kotlin, exist. */
export function checkCodeReferences(files: SourceFile[], specs: SourceFile[]): string[] {
  const declarations = [...files, ...specs].flatMap(({ text }) => {
    const packageName = PACKAGE_DECLARATION.exec(text)?.[1];
    return listMatches(text, [TOP_LEVEL_DECLARATION]).map(name => `${packageName}.${name}`);
  });
  return listUndeclared(files, listOwnReferences, [...declarations, ...GENERATED_CLASSES]);
}

/** Checks that each `@type/name` in XML and each `R.type.name` in Kotlin exists. */
export function checkResourceReferences(files: SourceFile[]): string[] {
  const declarations = files.flatMap(file => {
    const [type] = path.basename(path.dirname(file.path)).split('-');
    return [`${type}/${file.name}`, ...listMatches(file.text, RESOURCE_DECLARATIONS)];
  });
  // AppCompat's resources have the prefix abc_.
  const listReferences = (text: string): string[] =>
    listMatches(text, RESOURCE_REFERENCES).filter(name => !name.includes('/abc_'));
  return listUndeclared(files, listReferences, declarations);
}
