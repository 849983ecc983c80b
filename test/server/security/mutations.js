import fc from 'fast-check';
import { START } from '../../support/server.js';
import {
  PROTOTYPE_KEYS,
  listSimilarValues,
  listValueGroups,
} from './fuzzValues.js';
import { findCommand } from './inspection.js';

const EXTRA_KEYS = [
  ...PROTOTYPE_KEYS,
  'id',
  'orgId',
  'base',
  'status',
  'a\0b',
  '',
];

const isContainer = value => typeof value === 'object' && value !== null;

const pickItem = (items, seed) => items[seed % items.length];

/** Every `{ path, value }` at or below `path`. */
const listNodes = (value, path) => [
  { path, value },
  ...Object.entries(isContainer(value) ? value : {}).flatMap(([key, child]) =>
    listNodes(child, [...path, key]),
  ),
];

const listRequestNodes = request =>
  ['id', 'query', 'body']
    .filter(part => request[part] !== undefined)
    .flatMap(part => listNodes(request[part], [part]));

const setAtPath = (target, [key, ...rest], value) => {
  if (key === undefined) return value;
  const child = setAtPath(target?.[key], rest, value);
  const isElement = Array.isArray(target) && /^\d+$/.test(key);
  if (isElement) return target.with(key, child);
  return { ...(isContainer(target) && target), [key]: child };
};

const pickValue = (groups, seed) =>
  pickItem(pickItem(groups, seed) ?? [], Math.floor(seed / groups.length));

const replaceWithSimilarValue = (request, { targetSeed, valueSeed, ids }) => {
  const nodes = listRequestNodes(request).filter(
    ({ path }) => path[0] === 'id' || path.length > 1,
  );
  const node = pickItem(nodes, targetSeed);
  if (!node) return request;
  return setAtPath(
    request,
    node.path,
    pickItem(listSimilarValues(node.value, ids), valueSeed),
  );
};

const replaceWithAnyValue = (request, { targetSeed, valueSeed, ids }) => {
  const node = pickItem(listRequestNodes(request), targetSeed);
  const value = pickValue([...listValueGroups(ids), [undefined]], valueSeed);
  return node ? setAtPath(request, node.path, value) : request;
};

const addKey = (request, { targetSeed, valueSeed, ids }) => {
  const containers = listRequestNodes(request).filter(({ value }) =>
    isContainer(value),
  );
  const { path = ['query'] } = pickItem(containers, targetSeed) ?? {};
  const key = pickItem(EXTRA_KEYS, targetSeed + valueSeed);
  return setAtPath(
    request,
    [...path, key],
    pickValue(listValueGroups(ids), valueSeed),
  );
};

/** Sets any field of the request's command to an edge case that its schema accepts. */
const setSchemaField = (request, options) => {
  const { targetSeed, valueSeed, ids } = options;
  const fields = Object.entries(findCommand(request)?.schema.shape ?? {});
  if (fields.length === 0) return replaceWithSimilarValue(request, options);

  const [name, schema] = pickItem(fields, targetSeed);
  const validGroups = listValueGroups(ids)
    .map(values => values.filter(value => schema.safeParse(value).success))
    .filter(values => values.length > 0);
  if (validGroups.length === 0)
    return replaceWithSimilarValue(request, options);
  return setAtPath(request, ['body', name], pickValue(validGroups, valueSeed));
};

/** Adds the conflict fields of a write, and a key that other requests also use. */
const addEnvelope = (request, { targetSeed, valueSeed }) => {
  const { body } = request;
  if (!isContainer(body)) return request;
  const updatedAt = pickItem(listSimilarValues(START), valueSeed);
  return {
    ...request,
    body: { ...body, base: body, updatedAt },
    headers: { 'Idempotency-Key': `key-${targetSeed % 500}` },
  };
};

const corruptFile = (request, options) => {
  if (!request.file) return replaceWithSimilarValue(request, options);
  const file = Buffer.from(request.file);
  file[options.targetSeed % file.length] = options.valueSeed % 256;
  return { ...request, file };
};

const mutationArbitrary = fc.record({
  mutator: fc.noBias(
    fc.oneof(
      { weight: 5, arbitrary: fc.constant(setSchemaField) },
      {
        weight: 5,
        arbitrary: fc.constantFrom(
          replaceWithSimilarValue,
          replaceWithAnyValue,
          addKey,
          addEnvelope,
          corruptFile,
        ),
      },
    ),
  ),
  targetSeed: fc.noBias(fc.nat()),
  valueSeed: fc.noBias(fc.nat()),
});

export const mutationListArbitrary = fc.array(mutationArbitrary, {
  minLength: 1,
  maxLength: 3,
});

/** Applies a list from `mutationListArbitrary`. `ids` are the ids that it may insert. */
export const mutateRequest = (request, mutations, ids) =>
  mutations.reduce(
    (result, { mutator, ...seeds }) => mutator(result, { ...seeds, ids }),
    request,
  );
