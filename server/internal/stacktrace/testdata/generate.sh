#!/bin/sh
# Rebuilds index.android.bundle.map as a release build does, and hermes-trace.txt with the bytecode
# offsets that the source-map package finds for the two calls. Run it from the repository's root.
set -eu
fixture=server/internal/stacktrace/testdata
build=$(mktemp -d)
trap 'rm -r "$build"' EXIT

cat >"$build/metro.config.js" <<JS
const requireFromRoot = require('node:module').createRequire('$PWD/');
module.exports = requireFromRoot('@react-native/metro-config').getDefaultConfig('$PWD');
JS
npx react-native bundle --config "$build/metro.config.js" --platform android --dev false --minify false \
  --entry-file $fixture/entry.js --bundle-output "$build/bundle.js" \
  --sourcemap-output "$build/metro.map"
node_modules/hermes-compiler/hermesc/linux64-bin/hermesc -w -O -emit-binary -output-source-map \
  -out "$build/index.android.bundle" "$build/bundle.js"
node node_modules/react-native/scripts/compose-source-maps.js \
  "$build/metro.map" "$build/index.android.bundle.map" -o "$build/composed.map"

node - "$build/composed.map" $fixture <<'JS'
const fs = require('node:fs');
const path = require('node:path');
const { SourceMapConsumer } = require(require.resolve('source-map', { paths: ['node_modules/metro'] }));
const [composedPath, fixture] = process.argv.slice(2);
const { version, sources, names, mappings } = JSON.parse(fs.readFileSync(composedPath, 'utf8'));
const map = { version, sources: sources.map(source => path.relative('.', source)), names, mappings };
fs.writeFileSync(`${fixture}/index.android.bundle.map`, JSON.stringify(map));

const consumer = new SourceMapConsumer(map);
const findOffset = (file, line, column) =>
  consumer.generatedPositionFor({ source: `${fixture}/${file}`, line, column }).column;
fs.writeFileSync(
  `${fixture}/hermes-trace.txt`,
  `TypeError
    at launchShortcut (address at index.android.bundle:1:${findOffset('launcher.js', 3, 23)})
    at handlePress (address at index.android.bundle:1:${findOffset('entry.js', 4, 23)})
    at apply (native)
    at tryCallOne (address at InternalBytecode.js:1:1180)
`,
);
JS
