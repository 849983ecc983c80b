import {
  PHOTO_LONG_SIDE,
  PHOTO_QUALITY,
} from '@tidyround/domain/photos/encoding';
import { del, get, set } from 'idb-keyval';
import { chooseFiles } from './files.js';
import { createReopeningStore } from './reopeningStore.js';
import { viewedPhotos } from './viewedPhotos.js';

const kept = createReopeningStore('tidyround-kept-photos', 'files');
const addresses = new Map();

const forgetAddress = name => {
  URL.revokeObjectURL(addresses.get(name));
  addresses.delete(name);
};

// Decoding turns the picture upright, and drawing it leaves its metadata behind.
const shrink = async file => {
  const image = await createImageBitmap(file);
  const scale = Math.min(
    1,
    PHOTO_LONG_SIDE / Math.max(image.width, image.height),
  );
  const [width, height] = [image.width, image.height].map(side =>
    Math.max(1, Math.round(side * scale)),
  );
  const canvas = new OffscreenCanvas(width, height);
  const context = Object.assign(canvas.getContext('2d'), {
    fillStyle: 'white',
    imageSmoothingQuality: 'high',
  });
  context.fillRect(0, 0, width, height);
  context.drawImage(image, 0, 0, width, height);
  image.close();
  return canvas.convertToBlob({
    type: 'image/jpeg',
    quality: PHOTO_QUALITY / 100,
  });
};

// Some browsers do not know this permission by name.
const isCameraDenied = () =>
  navigator.permissions.query({ name: 'camera' }).then(
    ({ state }) => state === 'denied',
    () => false,
  );

export const photos = {
  pick: async ({ source, limit, newId, onSelect }) => {
    if (source === 'camera' && (await isCameraDenied()))
      return { ids: [], problem: 'denied' };
    const files = await chooseFiles({
      accept: 'image/*',
      ...(source === 'camera'
        ? { capture: 'environment' }
        : { multiple: limit > 1 }),
    });
    onSelect?.(files.length);

    const ids = [];
    let problem = files.length > limit ? 'too_many' : undefined;
    for (const file of files.slice(0, limit)) {
      const picture = await shrink(file).catch(() => null);
      if (picture) {
        ids.push(newId());
        await set(ids.at(-1), picture, kept);
      } else {
        problem = 'not_a_picture';
      }
    }
    return { ids, problem };
  },

  uriOf: async name => {
    if (addresses.has(name)) return addresses.get(name);
    const picture = (await get(name, kept)) ?? (await viewedPhotos.get(name));
    if (picture && !addresses.has(name))
      addresses.set(name, URL.createObjectURL(picture));
    return addresses.get(name) ?? null;
  },

  uploadPart: async id => (await get(id, kept)) ?? null,

  keepViewed: viewedPhotos.keep,

  release: async id => {
    await viewedPhotos.keep(id, await get(id, kept));
    await del(id, kept);
  },

  remove: id => del(id, kept),

  removeViewed: names => {
    names.forEach(forgetAddress);
    return viewedPhotos.remove(names);
  },

  clearViewed: () => {
    [...addresses.keys()].forEach(forgetAddress);
    return viewedPhotos.clear();
  },
};
