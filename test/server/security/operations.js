import { entities } from '@tidyround/domain/commands/registry';
import { AUTH_OPERATIONS } from './authOperations.js';
import { RECORD_READ_OPERATIONS, VIEW_OPERATIONS } from './readOperations.js';
import { WRITE_OPERATIONS } from './writeOperations.js';

/**
 * One valid request per route and command. A key is
 * `METHOD /pattern [variant]`. Its builder takes a subject, creates the records
 * that the request needs, and returns `{ id, query, body, file }`.
 */
export const OPERATIONS = {
  ...AUTH_OPERATIONS,
  ...WRITE_OPERATIONS,
  ...VIEW_OPERATIONS,
  ...RECORD_READ_OPERATIONS,
};

/** `METHOD /pattern`, without the variant. */
export const getRouteName = operationName =>
  operationName.split(' ').slice(0, 2).join(' ');

const ROUTE_NAMES = Object.keys(OPERATIONS).map(getRouteName);

/** The write routes that every entity has, but that no command handles. */
export const UNSUPPORTED_WRITES = entities
  .flatMap(({ name }) => [
    `POST /${name}`,
    `PATCH /${name}/:id`,
    `DELETE /${name}/:id`,
  ])
  .filter(routeName => !ROUTE_NAMES.includes(routeName));

export const buildRequest = async (operationName, subject) => {
  const [method, pattern] = operationName.split(' ');
  return { method, pattern, ...(await OPERATIONS[operationName](subject)) };
};

const formatValue = value =>
  typeof value === 'string' ? value : JSON.stringify(value);

export const formatPath = ({ pattern, id }) =>
  pattern.replace(/:\w+/, () => formatValue(id));

// An array value becomes a repeated parameter.
const listParameters = values =>
  Object.entries(typeof values === 'object' ? { ...values } : {}).flatMap(
    ([name, value]) => [value].flat().map(item => [name, formatValue(item)]),
  );

const createFormData = (fields, file) => {
  const form = new FormData();
  listParameters(fields).forEach(field => form.append(...field));
  form.append('file', new Blob([file]), 'file');
  return form;
};

export const sendRequest = (client, request) => {
  const { method, query, body, file, headers } = request;
  return client.send(
    method,
    `${formatPath(request)}?${new URLSearchParams(listParameters(query))}`,
    file ? createFormData(body, file) : body,
    headers,
  );
};
