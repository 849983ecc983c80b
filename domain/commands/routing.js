import { groupBy } from '../records/groupBy.js';
import { Refusal, refuseFields } from '../records/refusal.js';
import { commands, getEntity } from './registry.js';

const PATH = /^\/([a-z-]+)(?:\/([0-9a-z_-]{1,100}))?\/?$/;

const commandsByRoute = groupBy(commands, ({ method, entity }) => [
  `${method} ${entity}`,
]);

/** Splits `/reports/<id>` into its entity and id. */
export const parsePath = path => {
  const [, name, id] = PATH.exec(path.toLowerCase()) ?? [];
  const entity = getEntity(name);
  if (!entity) throw new Refusal('not_found');
  return { entity, id };
};

/** Returns a route's entity, id and commands, or refuses a route that has none. */
export const resolveRoute = ({ method, path }) => {
  const { entity, id } = parsePath(path);
  const routeCommands = commandsByRoute.get(`${method} ${entity.name}`);
  if (!routeCommands) throw new Refusal('forbidden');
  if ((method === 'POST') === Boolean(id)) throw new Refusal('not_found');
  return { entity, id, routeCommands };
};

/** Returns the command that `write.command` names, which must be one of its route's. */
export const resolveCommand = write => {
  const { entity, id, routeCommands } = resolveRoute(write);
  const command = routeCommands.find(({ name }) => name === write.command);
  refuseFields({ command: !command && 'unknown' });
  return { entity, id, command };
};
