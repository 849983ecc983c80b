export const buildPath = (entityName, id) =>
  id ? `/${entityName}/${id}` : `/${entityName}`;

/** Returns the write that runs `command`. `id` is ignored for a POST, whose id is in `body`. */
export const buildWrite = ({ name, method, entity }, id, body) => ({
  command: name,
  method,
  path: buildPath(entity, method === 'POST' ? undefined : id),
  body,
});
