import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import {join} from 'node:path';
import type {Plugin as PostcssPlugin} from 'postcss';
import tailwind from 'tailwindcss';
import {defineConfig, type Plugin} from 'vite';

// The `.web.*` files are the libraries' own; the app has none.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = {'.js': 'jsx'} as const;

const worklets: Plugin = {
  name: 'worklets',
  transform: {
    filter: {id: {include: /\.tsx?$/, exclude: /node_modules/}, code: 'react-native-reanimated'},
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        sourceMaps: true,
        plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
      });
      return {code: result?.code ?? source, map: result?.map};
    },
  },
};

/** Scales text by `--text-scale`. `maxSize` approximates the headings' `maxFontSizeMultiplier`. */
const scalableText: PostcssPlugin = {
  postcssPlugin: 'scalable-text',
  OnceExit(sheet) {
    sheet.walkDecls(/^(font-size|line-height)$/, rule => {
      if (/^[\d.]+px$/.test(rule.value)) {
        const maxSize = rule.prop === 'font-size' ? '38px' : '48px';
        const scale = 'min(var(--text-scale, 1), var(--max-text-scale, 2))';
        rule.value = `clamp(${rule.value}, ${rule.value} * ${scale}, ${maxSize})`;
      }
    });
  },
};

export default defineConfig({
  root: import.meta.dirname,
  base: '/preview/',
  cacheDir: join(import.meta.dirname, '../../node_modules/.vite'),
  logLevel: 'warn',
  clearScreen: false,
  plugins: [react({jsxImportSource: 'nativewind'}), worklets],
  define: {__DEV__: 'true', global: 'globalThis'},
  resolve: {alias: [{find: /^react-native$/, replacement: 'react-native-web'}], extensions},
  optimizeDeps: {
    entries: ['withServer.ts', 'inMemory.ts'],
    rolldownOptions: {moduleTypes, resolve: {extensions}},
  },
  css: {
    postcss: {
      plugins: [tailwind(join(import.meta.dirname, '../../tailwind.config.js')), scalableText],
    },
  },
  build: {
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {moduleTypes},
  },
});
