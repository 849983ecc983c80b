import { z } from 'zod';
import { parse } from './fields.js';
import { Refusal } from './refusal.js';
import { commands, entityNamed } from './registry.js';

const PATH = /^\/([a-z-]+)(?:\/([0-9a-z_-]{1,100}))?\/?$/;

const anyObject = z.looseObject({});

export const pathOf = (entity, id) => (id ? `/${entity}/${id}` : `/${entity}`);

/** Splits `/reports/<id>` into its entity and id. */
export const parsePath = path => {
  const [, name, id] = PATH.exec(path.toLowerCase()) ?? [];
  const entity = entityNamed(name);
  if (!entity) throw new Refusal('not_found');
  return { entity, id };
};

/** Finds a write's command. Commands that share a route say `when` they apply. */
export const route = ({ method, path, body }) => {
  const { entity, id } = parsePath(path);
  const candidates = commands.filter(
    command => command.entity === entity.name && command.method === method,
  );
  if (candidates.length === 0) throw new Refusal('forbidden');
  if ((method === 'POST') === Boolean(id)) throw new Refusal('not_found');

  const fields = parse(anyObject, body);
  const command =
    candidates.find(({ when }) => when?.(fields)) ??
    candidates.find(({ when }) => !when) ??
    candidates[0];
  return { entity, id, command };
};
