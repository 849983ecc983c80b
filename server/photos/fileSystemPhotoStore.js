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

const syncDirectory = async directory => {
  const handle = await open(directory);
  await handle.sync().finally(() => handle.close());
};

/** Keeps photos as files that never change, one directory per organisation. */
export const createFileSystemPhotoStore = root => ({
  directory: root,
  put: async (key, bytes) => {
    const file = path.join(root, key);
    await mkdir(path.dirname(file), { recursive: true, mode: 0o700 });
    await writeFile(file, bytes, { flag: 'wx', flush: true });
    // The phone deletes its copy on our answer, so the name must be on disk too.
    if (process.platform !== 'win32') await syncDirectory(path.dirname(file));
  },
  get: key => readFile(path.join(root, key)),
  /** Each `{ key, storedAt }` in an organisation's directory. */
  list: async orgId => {
    const directory = path.join(root, orgId);
    await mkdir(directory, { recursive: true, mode: 0o700 });
    return (await readdir(directory)).map(name => ({
      key: `${orgId}/${name}`,
      storedAt: async () =>
        (await stat(path.join(directory, name))).mtime.toISOString(),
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
