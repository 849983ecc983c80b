import { createAccountLog } from '../auth/accountLog.js';
import { migrate } from '../db/migrate.js';
import { createPool } from '../db/pool.js';
import { builtApp } from '../http/builtApp.js';
import { createFileSystemPhotoStore } from '../photos/fileSystemPhotoStore.js';
import { ensureWorkerPool } from '../workers/workerPool.js';
import { databaseConnection, photoDir } from './settings.js';
import { explainingSetup } from './setupProblems.js';

await explainingSetup(async () => {
  const pool = createPool(databaseConnection());
  await migrate(pool);
  // A thread takes longer to load than most jobs take to run.
  ensureWorkerPool();
  // Imported here, so that it loads beside that thread and delays no database error.
  const { serve } = await import('./serve.js');

  const browserApp = builtApp();
  const photoStore = createFileSystemPhotoStore(photoDir());
  const accountLog = createAccountLog(photoDir());
  const { url } = await serve({ pool, photoStore, accountLog, browserApp });
  console.log(
    browserApp
      ? `Tidyround is at ${url}/app/`
      : `Tidyround's API is at ${url} (npm run build adds the browser app)`,
  );
});
