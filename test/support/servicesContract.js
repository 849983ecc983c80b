// This file runs against phone/ in Jest and against web/ in Chromium, so it has no imports.

const UUID_V4 =
  /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/;

const pickPhotos = async ({ photos, newId }, driver, fileNames, limit = 10) => {
  await driver.selectFiles(fileNames);
  return photos.pick({ source: 'gallery', limit, newId });
};

const pickOnePhoto = async (services, driver, fileName = 'small.png') => {
  const { ids } = await pickPhotos(services, driver, [fileName]);
  return ids[0];
};

const readPickedMetadata = async (services, driver, fileName) => {
  const id = await pickOnePhoto(services, driver, fileName);
  return driver.readImageMetadata(await services.photos.uriOf(id));
};

const summarisePick = ({ ids, problem = null }) => ({
  photoCount: ids.length,
  problem,
});

const isStored = async ({ photos }, id) => Boolean(await photos.uriOf(id));

/**
 * The behaviour that the engine requires of each platform's services.
 * `run(services, driver)` must resolve to `expected`. The driver provides:
 * - `selectFiles(names)`: sets the samples that the next picker returns; `[]` cancels it.
 * - `readImageMetadata(uri)`: resolves to `{ format, width, height, hasExif }`.
 * - `getSharedFile()`: resolves to the `{ name, text }` of the shared file.
 */
export const CONTRACT_CASES = [
  {
    name: 'storage round-trips Unicode text',
    run: async ({ storage }) => {
      await storage.setMany({ sector: 'Łazienka 🧽' });
      return storage.getMany(['sector']);
    },
    expected: { sector: 'Łazienka 🧽' },
  },
  {
    name: 'storage returns null for a missing key',
    run: ({ storage }) => storage.getMany(['missing']),
    expected: { missing: null },
  },
  {
    name: 'storage removes only the given keys',
    run: async ({ storage }) => {
      await storage.setMany({ 'row/1': 'a', 'row/2': 'b' });
      await storage.removeMany(['row/2', 'row/3']);
      const keys = await storage.getAllKeys();
      return keys.filter(key => key.startsWith('row/'));
    },
    expected: ['row/1'],
  },
  {
    name: 'the secret is null before the first write',
    run: ({ secrets }) => secrets.get(),
    expected: null,
  },
  {
    name: 'the secret stays readable during a write',
    run: async ({ secrets }) => {
      await secrets.set('old');
      const [, value] = await Promise.all([secrets.set('new'), secrets.get()]);
      return ['old', 'new'].includes(value);
    },
    expected: true,
  },
  {
    name: 'the last secret written is the one read',
    run: async ({ secrets }) => {
      await secrets.set('old');
      await secrets.set('new');
      return secrets.get();
    },
    expected: 'new',
  },
  {
    name: 'ids are version 4 UUIDs',
    run: ({ newId }) => UUID_V4.test(newId()),
    expected: true,
  },
  {
    name: 'a large photo becomes an upright 1600 px JPEG without EXIF',
    run: (services, driver) =>
      readPickedMetadata(services, driver, 'rotated.jpg'),
    expected: { format: 'jpeg', width: 1200, height: 1600, hasExif: false },
  },
  {
    name: 'a small photo is not enlarged',
    run: (services, driver) =>
      readPickedMetadata(services, driver, 'small.png'),
    expected: { format: 'jpeg', width: 300, height: 200, hasExif: false },
  },
  {
    name: 'a selection is truncated to the limit',
    run: (services, driver) =>
      pickPhotos(services, driver, Array(3).fill('small.png'), 2).then(
        summarisePick,
      ),
    expected: { photoCount: 2, problem: 'too_many' },
  },
  {
    name: 'a corrupt file does not discard the rest of the selection',
    run: (services, driver) =>
      pickPhotos(services, driver, ['corrupt.jpg', 'small.png']).then(
        summarisePick,
      ),
    expected: { photoCount: 1, problem: 'not_a_picture' },
  },
  {
    name: 'cancelling the photo picker is not an error',
    run: (services, driver) =>
      pickPhotos(services, driver, []).then(summarisePick),
    expected: { photoCount: 0, problem: null },
  },
  {
    name: 'clearViewed deletes every photo except the unsent ones',
    run: async (services, driver) => {
      const { photos } = services;
      const unsentId = await pickOnePhoto(services, driver);
      const uploadedId = await pickOnePhoto(services, driver);
      await photos.release(uploadedId);
      await photos.keepViewed('viewed', new ArrayBuffer(8));
      const checkStored = () =>
        Promise.all(
          [unsentId, uploadedId, 'viewed'].map(id => isStored(services, id)),
        );

      const before = await checkStored();
      await photos.clearViewed();
      return { before, after: await checkStored() };
    },
    expected: { before: [true, true, true], after: [true, false, false] },
  },
  {
    name: 'removeViewed deletes only the named photos, and never an unsent one',
    run: async (services, driver) => {
      const { photos } = services;
      const unsentId = await pickOnePhoto(services, driver);
      await photos.keepViewed('named', new ArrayBuffer(8));
      await photos.keepViewed('other', new ArrayBuffer(8));
      await photos.uriOf('named');

      await photos.removeViewed([unsentId, 'named', 'absent']);
      return Promise.all(
        [unsentId, 'named', 'other'].map(id => isStored(services, id)),
      );
    },
    expected: [true, false, true],
  },
  {
    name: 'keepViewed accepts an id that is already cached',
    run: async services => {
      await services.photos.keepViewed('duplicate', new ArrayBuffer(8));
      await services.photos.keepViewed('duplicate', new ArrayBuffer(8));
      return isStored(services, 'duplicate');
    },
    expected: true,
  },
  {
    name: 'an unsent photo has an upload part until it is removed',
    run: async (services, driver) => {
      const { photos } = services;
      const id = await pickOnePhoto(services, driver);
      const before = Boolean(await photos.uploadPart(id));
      await photos.remove(id);
      return { before, after: Boolean(await photos.uploadPart(id)) };
    },
    expected: { before: true, after: false },
  },
  {
    name: 'remove deletes only unsent photos',
    run: async (services, driver) => {
      const { photos } = services;
      const unsentId = await pickOnePhoto(services, driver);
      await photos.keepViewed('cached', new ArrayBuffer(8));
      for (const id of [unsentId, 'cached', 'unknown']) await photos.remove(id);
      return {
        unsent: await isStored(services, unsentId),
        cached: await isStored(services, 'cached'),
      };
    },
    expected: { unsent: false, cached: true },
  },
  {
    name: 'a picked spreadsheet has a name, a size and an upload part',
    run: async ({ files }, driver) => {
      await driver.selectFiles(['équipe.csv']);
      const { name, size, part } = await files.pickSpreadsheet();
      return { name, size, hasPart: Boolean(part) };
    },
    expected: { name: 'équipe.csv', size: 9, hasPart: true },
  },
  {
    name: 'cancelling the spreadsheet picker returns null',
    run: async ({ files }, driver) => {
      await driver.selectFiles([]);
      return files.pickSpreadsheet();
    },
    expected: null,
  },
  {
    name: 'cancelling the image picker returns null',
    run: async ({ files }, driver) => {
      await driver.selectFiles([]);
      return files.pickImage();
    },
    expected: null,
  },
  {
    name: 'a shared file keeps its name and content',
    run: async ({ files }, driver) => {
      const bytes = new TextEncoder().encode('a;b').buffer;
      await files.share({ name: 'Heures été.csv', type: 'text/csv', bytes });
      return driver.getSharedFile();
    },
    expected: { name: 'Heures été.csv', text: 'a;b' },
  },
];
