import express, { Router } from 'express';
import { existsSync } from 'node:fs';
import path from 'node:path';

const BUILD_DIR = path.resolve(import.meta.dirname, '../../dist/web');

/** Serves the browser app's build under /app/. Undefined when there is none. */
export const builtApp = (root = BUILD_DIR) => {
  if (!existsSync(path.join(root, 'index.html'))) return undefined;
  const hashedFiles = { immutable: true, maxAge: '1y', fallthrough: false };
  return Router()
    .use('/app/assets', express.static(path.join(root, 'assets'), hashedFiles))
    .use('/app', express.static(root))
    .get('/app/*screen', (req, res) => res.sendFile('index.html', { root }));
};
