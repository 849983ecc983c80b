import { inferCommandName } from '@tidyround/domain/commands/inferCommandName';
import { entities } from '@tidyround/domain/commands/registry';
import { resolveCommand } from '@tidyround/domain/commands/routing';
import { formatPath } from './operations.js';

export const PUBLIC_ROUTES = [
  'GET /health',
  'POST /auth/login',
  'POST /auth/refresh',
  'POST /auth/logout',
  'GET /auth/forgot',
  'POST /auth/forgot',
  'POST /auth/reset',
];

/** They take a delivery token, and run commands with the permissions of its user. */
export const DELIVERY_ROUTES = [
  'POST /deliveries',
  'POST /deliveries/photos',
  'DELETE /deliveries',
];

const listLayerRoutes = ({ route: endpoint, handle }) => {
  if (!endpoint) return handle.stack?.flatMap(listLayerRoutes) ?? [];
  return Object.keys(endpoint.methods).flatMap(method =>
    [endpoint.path].flat().map(path => `${method.toUpperCase()} ${path}`),
  );
};

/** Every `METHOD /pattern` that the Express app has registered. */
export const listRoutes = app => [
  ...new Set(app.router.stack.flatMap(listLayerRoutes)),
];

/** The domain command that handles a request, or undefined for any other route. */
export const findCommand = request => {
  const { method, body = {} } = request;
  try {
    const write = { method, path: formatPath(request), body };
    return resolveCommand({ ...write, command: inferCommandName(write) })
      .command;
  } catch {
    return undefined;
  }
};

const getTableName = entityName => entityName.replaceAll('-', '_');

const ROW_VERSIONS_SQL = entities
  .map(({ name }) => `select xmin from ${getTableName(name)} where org_id = $1`)
  .join(' union all ');

/** A value that changes with every insert, update or delete of the records of `orgId`. */
export const getFingerprint = async (pool, orgId) => {
  const { rows } = await pool.query({
    name: 'get fingerprint',
    text: `select count(*), sum(xmin::text::bigint) from (${ROW_VERSIONS_SQL}) versions`,
    values: [orgId],
  });
  return rows[0];
};
