import { Router } from 'express';
import path from 'node:path';
import { createServer as createVite } from 'vite';
import { serve } from '../server/cli/serve.js';
import { photoDir } from '../server/cli/settings.js';
import { explainingSetup } from '../server/cli/setupProblems.js';
import { migrate } from '../server/db/migrate.js';
import { createPool } from '../server/db/pool.js';
import { createFileSystemPhotoStore } from '../server/photos/fileSystemPhotoStore.js';
import { createDatabaseIfMissing, localConnection } from './database.js';
import { loadDemoOnce } from './demo/load.js';
import {
  ARABIC_AGENT_LOGIN,
  DEMO_LOGINS,
  DEMO_PASSWORD,
} from './demo/logins.js';
import { consoleChannels } from './standIns/consoleChannels.js';

await explainingSetup(async () => {
  const connection = localConnection();
  await createDatabaseIfMissing(connection.database);
  const pool = createPool(connection);
  await migrate(pool);

  const photoStore = createFileSystemPhotoStore(photoDir());
  await loadDemoOnce({ pool, photoStore });

  const browserApp = Router();
  const { server, url } = await serve({
    pool,
    photoStore,
    browserApp,
    channels: consoleChannels,
  });
  const vite = await createVite({
    configFile: path.join(import.meta.dirname, '../vite.config.mjs'),
    root: path.join(import.meta.dirname, 'browser'),
    logLevel: 'warn',
    server: { middlewareMode: true, hmr: { server } },
  });
  browserApp
    .get(/^\/app$/, (req, res) => res.redirect('/app/'))
    .use(vite.middlewares);

  console.log(
    `\nTidyround is at ${url}/app/\n\nDemo logins, all with the password ${DEMO_PASSWORD}:`,
  );
  for (const [role, login] of Object.entries(DEMO_LOGINS)) {
    console.log(`  ${role.padEnd(12)}${login}`);
  }
  console.log(`  ${'in Arabic'.padEnd(12)}${ARABIC_AGENT_LOGIN}`);
});
