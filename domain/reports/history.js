import { hasChanged } from '../records/hasChanged.js';

const CONTENT_FIELDS = ['title', 'body', 'photoIds'];

const MAX_REVISION_COUNT = 20;

/**
 * Returns `after` with the content of `before` added to its `history`, as the version
 * that was replaced `at` that instant. Past the limit, the original and the latest stay.
 */
export const addRevision = (before, after, at) => {
  if (!hasChanged(before, after, CONTENT_FIELDS)) return after;

  const { title, body, photoIds } = before;
  const revision = { at, title, body, photoCount: photoIds.length };
  const [original, ...later] = [...before.history, revision];
  return {
    ...after,
    history: [original, ...later.slice(1 - MAX_REVISION_COUNT)],
  };
};
