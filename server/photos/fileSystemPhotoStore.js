import { randomUUID } from 'node:crypto';
import {
  mkdir,
  open,
  readFile,
  readdir,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import path from 'node:path';

const syncFolder = async folder => {
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
};

/** Keeps photos as files that never change, one folder per organisation. */
export const createFileSystemPhotoStore = root => ({
  directory: root,
  put: async (key, bytes) => {
    const file = path.join(root, key);
    await mkdir(path.dirname(file), { recursive: true, mode: 0o700 });
    await writeFile(file, bytes, { flag: 'wx', flush: true });
    // The phone deletes its copy on our answer, so the name must be on disk too.
    if (process.platform !== 'win32') await syncFolder(path.dirname(file));
  },
  get: key => readFile(path.join(root, key)),
  /** Each `{ key, storedAt }` in an organisation's folder. */
  list: async orgId => {
    const folder = path.join(root, orgId);
    await mkdir(folder, { recursive: true, mode: 0o700 });
    return (await readdir(folder)).map(name => ({
      key: `${orgId}/${name}`,
      storedAt: async () =>
        (await stat(path.join(folder, name))).mtime.toISOString(),
    }));
  },
  remove: key => rm(path.join(root, key), { force: true }),
  /** Throws unless a new file can be written, which a check of permissions would not show for a full disk. */
  checkWritable: async () => {
    const probePath = path.join(root, `.probe-${randomUUID()}`);
    await mkdir(root, { recursive: true, mode: 0o700 });
    await writeFile(probePath, 'probe').finally(() =>
      rm(probePath, { force: true }),
    );
  },
});

export const thumbKeyOf = objectKey =>
  objectKey.replace(/\.jpg$/, '.thumb.jpg');
