import {
  CachesDirectoryPath,
  TemporaryDirectoryPath,
  readDir,
} from '@dr.pogodin/react-native-fs';
import { PHOTO_LONG_SIDE } from '@tidyround/domain/photos/encoding';
import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { requestCameraAccess } from './cameraAccess.js';
import { reportError } from './crashReports.js';
import { pathOfUri, removeIfThere } from './disk.js';
import { keepPhoto } from './photoFiles.js';
import { shrink } from './shrink.js';

const ANDROID_COPY_PREFIX = 'rn_image_picker_lib_temp_';

const OPTIONS = {
  mediaType: 'photo',
  presentationStyle: 'fullScreen',
  // So that a photo is of a size to send even if the resizer never answers.
  ...Platform.select({
    ios: { maxWidth: PHOTO_LONG_SIDE, maxHeight: PHOTO_LONG_SIDE },
  }),
};

// The picker never asks: without the permission, iOS shows a black camera.
const openCamera = async () => {
  const access = await requestCameraAccess();
  if (access === 'granted') return launchCamera(OPTIONS);
  const isMissing = access === 'unavailable';
  return { errorCode: isMissing ? 'camera_unavailable' : 'permission' };
};

const problemOf = (errorCode, source) => {
  if (errorCode === 'permission') return 'denied';
  return source === 'camera' ? 'unavailable' : 'not_a_picture';
};

// iOS spells the same folder with and without /private.
const isTemporary = path =>
  [CachesDirectoryPath, TemporaryDirectoryPath].some(folder =>
    path.includes(folder.replace(/^\/private/, '')),
  );

// Android's picker copies each gallery photo twice, and reports only one copy.
const listCachedCopies = async () =>
  (await readDir(CachesDirectoryPath))
    .filter(({ name }) => name.startsWith(ANDROID_COPY_PREFIX))
    .map(({ path }) => path);

const listReportedCopies = assets =>
  assets
    .map(({ uri }) => uri)
    .filter(uri => uri && isTemporary(uri))
    .map(pathOfUri);

/** The picker's copies are large, and say where they were taken. The gallery's own files stay. */
const removeCopies = async assets => {
  const paths =
    Platform.OS === 'android'
      ? await listCachedCopies()
      : listReportedCopies(assets);
  await Promise.all(paths.map(removeIfThere));
};

const keepAll = async (assets, { limit, newId }) => {
  const ids = [];
  let problem = assets.length > limit ? 'too_many' : undefined;
  for (const { uri } of assets.slice(0, limit)) {
    const small = uri && (await shrink(uri).catch(() => null));
    if (small) {
      ids.push(newId());
      await keepPhoto(ids.at(-1), pathOfUri(small));
    } else {
      problem = 'not_a_picture';
    }
  }
  return { ids, problem };
};

const pick = async ({ source, limit, newId, onSelect }) => {
  const { assets = [], errorCode } = await (source === 'camera'
    ? openCamera()
    : launchImageLibrary({ ...OPTIONS, selectionLimit: limit }));
  if (errorCode) return { ids: [], problem: problemOf(errorCode, source) };
  onSelect?.(assets.length);
  return keepAll(assets, { limit, newId }).finally(() =>
    removeCopies(assets).catch(reportError),
  );
};

// A second launch would take over the first one's answer.
const picking = new Mutex();

export const pickPhotos = async wish =>
  picking.isLocked() ? { ids: [] } : picking.runExclusive(() => pick(wish));
