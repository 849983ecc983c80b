import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readDir,
  readdir,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { newestFirst } from '@tidyround/domain/text/sorting';
import { reportError } from './crashReports.js';
import { removeIfThere, uriOfPath, writeBytes } from './disk.js';

// A photo keeps one address from the camera on, so it never blinks on a screen.
// Until it is uploaded, an empty file of the same name in UNSENT protects it.
const PHOTOS = `${DocumentDirectoryPath}/photos`;
const UNSENT = `${DocumentDirectoryPath}/unsent`;

const VIEWED_BYTES = 200 * 1024 * 1024;
const PHOTOS_BETWEEN_TRIMS = 25;

const pathOf = name => `${PHOTOS}/${name}.jpg`;
const markOf = id => `${UNSENT}/${id}.jpg`;

const makeFolders = () =>
  Promise.all(
    [PHOTOS, UNSENT].map(folder =>
      mkdir(folder, { NSURLIsExcludedFromBackupKey: true }),
    ),
  );

/** Deletes the oldest of the photos that the server also has, until the rest fit. */
const trimViewed = async bytes => {
  await makeFolders();
  // In this order, because a mark is written before its photo.
  const photos = await readDir(PHOTOS);
  const unsent = new Set(await readdir(UNSENT));
  let room = bytes;
  for (const { name, path, size } of newestFirst(photos, 'mtime')) {
    if (unsent.has(name)) continue;
    room -= size;
    if (room <= 0) await removeIfThere(path);
  }
};

let viewedCount = 0;

const countViewed = async () => {
  if (viewedCount++ % PHOTOS_BETWEEN_TRIMS === 0)
    await trimViewed(VIEWED_BYTES).catch(reportError);
};

const uriOf = async name =>
  (await exists(pathOf(name))) ? uriOfPath(pathOf(name)) : null;

/** Moves a temporary file to permanent storage, as the unsent photo `id`. */
export const keepPhoto = async (id, temporaryPath) => {
  await makeFolders();
  await writeFile(markOf(id), '');
  await moveFile(temporaryPath, pathOf(id));
};

export const photoFiles = {
  uriOf,

  uploadPart: async id => {
    const uri = await uriOf(id);
    return uri && { uri, name: `${id}.jpg`, type: 'image/jpeg' };
  },

  keepViewed: async (name, bytes) => {
    // Half a file must never pass for the photo.
    const partial = `${pathOf(name)}.partial`;
    await makeFolders();
    await writeBytes(partial, bytes);
    await removeIfThere(pathOf(name));
    await moveFile(partial, pathOf(name));
    await countViewed();
  },

  release: async id => {
    await removeIfThere(markOf(id));
    await countViewed();
  },

  remove: async id => {
    if (!(await exists(markOf(id)))) return;
    await removeIfThere(pathOf(id));
    await removeIfThere(markOf(id));
  },

  removeViewed: async names => {
    for (const name of names) {
      if (!(await exists(markOf(name)))) await removeIfThere(pathOf(name));
    }
  },

  clearViewed: () => trimViewed(0),
};
