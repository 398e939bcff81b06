import path from 'node:path';
import { transformAsync } from '@babel/core';
import tailwindcss from 'tailwindcss';
import { defineConfig, type Plugin } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const previewDirectory = import.meta.dirname;
const projectDirectory = path.resolve(previewDirectory, '../..');

/** Compiles the app's Reanimated worklets, as Metro's Babel preset does. */
function compileWorklets(): Plugin {
  return {
    name: 'compile-worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: { include: /\.tsx?$/, exclude: /node_modules/ },
        code: /react-native-(reanimated|gesture-handler|worklets)|'worklet'/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          babelrc: false,
          sourceMaps: true,
          parserOpts: { plugins: ['typescript', 'jsx'] },
          plugins: ['react-native-worklets/plugin'],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

export default defineConfig({
  root: previewDirectory,
  plugins: [compileWorklets(), rnw({ jsxImportSource: 'nativewind' })],
  css: {
    postcss: {
      plugins: [tailwindcss(path.join(projectDirectory, 'tailwind.config.js'))],
    },
  },
  build: {
    reportCompressedSize: false,
    rolldownOptions: {
      input: ['index.html', 'phone.html'].map(page =>
        path.join(previewDirectory, page),
      ),
    },
  },
});
