import path from 'node:path';
import { defineConfig, transformWithOxc } from 'vite';

const root = import.meta.dirname;

// React Native keeps JSX in .js files.
const jsxInJs = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: (code, id) =>
    id.endsWith('.js') && !id.includes('node_modules')
      ? transformWithOxc(code, id, { lang: 'jsx' })
      : undefined,
};

const plain = ['.js', '.mjs', '.jsx', '.ts', '.tsx'];
const extensions = [
  ...plain.map(extension => `.web${extension}`),
  ...plain,
  '.json',
];
const moduleTypes = { '.js': 'jsx' };

export default defineConfig(({ mode }) => {
  const define = {
    global: 'globalThis',
    __DEV__: String(mode !== 'production'),
  };
  return {
    root: path.join(root, 'web'),
    publicDir: path.join(root, 'web/public'),
    cacheDir: path.join(root, 'node_modules/.vite'),
    base: '/app/',
    plugins: [jsxInJs],
    define,
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions,
      // With Vite's own list, moment's locales load into a second copy of it.
      mainFields: ['browser', 'module', 'main'],
    },
    optimizeDeps: {
      // Found late, it would make the first page load twice.
      include: ['react/jsx-runtime'],
      rolldownOptions: {
        moduleTypes,
        resolve: { extensions },
        transform: { define },
      },
    },
    build: {
      outDir: path.join(root, 'dist/web'),
      emptyOutDir: true,
      assetsInlineLimit: 0,
      chunkSizeWarningLimit: 4000,
      rolldownOptions: {
        moduleTypes,
        // The libraries' 'use client' lines mean nothing without server components.
        checks: { moduleLevelDirective: false },
      },
    },
  };
});
