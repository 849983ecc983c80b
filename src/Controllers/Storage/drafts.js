import { photoIdsOf } from '@tidyround/domain/photos/attachments';

/** Half-filled forms, by name. Each is `{ values, origin }`. */
export const createDrafts = ({ shelves, keyOf }, photos) => {
  const draftKey = name => keyOf('draft', name);
  const read = name => shelves.get(draftKey(name));
  const clear = name => shelves.remove([draftKey(name)]);

  return {
    read,
    clear,
    keep: (name, draft) => shelves.set([[draftKey(name), draft]]),

    /** Clears the draft together with the photos that only it holds. */
    discard: async name => {
      const draft = await read(name);
      await clear(name);
      await Promise.all(photoIdsOf(draft?.values).map(photos.abandon));
    },
  };
};
