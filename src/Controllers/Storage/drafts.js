import { photoIdsOf } from '@tidyround/domain/photos/attachments';

/** Half-filled forms, by name. Each is `{ values, origin }`. */
export const createDrafts = ({ keyValueStorage, keyOf }, photos) => {
  const draftKey = name => keyOf('draft', name);
  const read = name => keyValueStorage.get(draftKey(name));
  const clear = name => keyValueStorage.remove([draftKey(name)]);

  return {
    read,
    clear,
    keep: (name, draft) =>
      keyValueStorage.set([[draftKey(name), { ...draft, name }]]),

    /** The drafts named `<entity>/<name>`, each with that last part as its `name`. */
    list: async entity =>
      (await keyValueStorage.getByPrefix(draftKey(`${entity}/`))).map(
        draft => ({
          ...draft,
          name: draft.name.slice(entity.length + 1),
        }),
      ),

    /** Clears the draft together with the photos that only it holds. */
    discard: async name => {
      const draft = await read(name);
      await clear(name);
      await Promise.all(photoIdsOf(draft?.values).map(photos.abandon));
    },
  };
};
