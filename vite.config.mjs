import path from 'node:path';
import { defineConfig, transformWithOxc } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import { lazyImports } from './scripts/lazyImports.mjs';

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

// Chromium launches faster from a classic script than from a module.
const classicScript = {
  name: 'classic-script',
  apply: 'build',
  transformIndexHtml: {
    order: 'post',
    handler: html => html.replace('type="module" crossorigin', 'defer'),
  },
};

const brand = '#085CA7';

const icon = (size, purpose) => ({
  src: `icon-${size}.png`,
  sizes: `${size}x${size}`,
  type: 'image/png',
  purpose,
});

// The service worker holds the app's own files. Records and photos are the engine's.
const installable = {
  // The page's security policy forbids an inline script.
  injectRegister: 'script-defer',
  manifest: {
    name: 'Tidyround',
    short_name: 'Tidyround',
    theme_color: brand,
    background_color: brand,
    icons: [icon(192, 'any'), icon(512, 'any'), icon(512, 'maskable')],
  },
  workbox: {
    globPatterns: ['**/*.{html,js,css,svg,ttf,woff2}', 'assets/*.png'],
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    // A new release shows at the next load: an open form is never reloaded.
    skipWaiting: true,
    clientsClaim: true,
  },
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
    plugins: [jsxInJs, lazyImports(root), classicScript, VitePWA(installable)],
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
      cssCodeSplit: false,
      modulePreload: false,
      chunkSizeWarningLimit: 6000,
      rolldownOptions: {
        moduleTypes,
        // moment's locales test this before they call `require`, which the bundler has resolved.
        transform: { define: { 'typeof require': '"function"' } },
        output: {
          format: 'iife',
          strict: true,
          // Chromium decodes and stores an ASCII script at one byte a character.
          minify: {
            compress: true,
            mangle: true,
            codegen: { removeWhitespace: true, asciiOnly: true },
          },
        },
        // The libraries' 'use client' lines mean nothing without server components.
        checks: { moduleLevelDirective: false },
        // These packages omit `sideEffects`, so all their components would load at launch.
        treeshake: {
          moduleSideEffects: [
            {
              test: /node_modules.(@rneui|react-native-(calendars|ratings))/,
              sideEffects: false,
            },
          ],
        },
      },
    },
  };
});
