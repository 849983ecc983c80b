import { Mutex } from 'async-mutex';
import { randomUUID } from 'node:crypto';

/** One request. Gives `{ status, headers, body }`, where a file's body is a Buffer. */
export const request = async (server, method, path, body, headers = {}) => {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(server.url + path, {
    method,
    headers: {
      ...(isJson && { 'Content-Type': 'application/json' }),
      ...headers,
    },
    body: isJson && typeof body !== 'string' ? JSON.stringify(body) : body,
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const type = response.headers.get('Content-Type');
  return {
    status: response.status,
    headers: response.headers,
    body: type?.includes('json') ? JSON.parse(bytes) : bytes,
  };
};

export const accepted = async answer => {
  const { status, body } = await answer;
  if (status >= 300) throw new Error(`${status} ${JSON.stringify(body)}`);
  return body;
};

/** A signed-in user of the API, who refreshes when a test moves the clock on. */
export const clientFor = (server, { user, ...tokens }) => {
  const authorised = (method, path, body, headers) =>
    request(server, method, path, body, {
      Authorization: `Bearer ${tokens.accessToken}`,
      ...headers,
    });

  // Refresh tokens rotate, so concurrent requests must share one refresh.
  const refreshMutex = new Mutex();
  const refreshTokens = expiredAccessToken =>
    refreshMutex.runExclusive(async () => {
      if (tokens.accessToken !== expiredAccessToken) return;
      const response = await request(server, 'POST', '/auth/refresh', {
        refreshToken: tokens.refreshToken,
      });
      if (response.status === 200) Object.assign(tokens, response.body);
    });

  const send = async (...args) => {
    const { accessToken } = tokens;
    const response = await authorised(...args);
    if (response.body?.error?.code !== 'unauthenticated') return response;
    await refreshTokens(accessToken);
    return tokens.accessToken === accessToken ? response : authorised(...args);
  };

  const post = (path, body, headers) => send('POST', path, body, headers);
  const patch = (path, body, headers) => send('PATCH', path, body, headers);
  const get = path => send('GET', path);

  return {
    ...user,
    tokens,
    send,
    get,
    post,
    patch,

    // These four throw on a refusal, and give the answer's body.
    read: path => accepted(get(path)),
    list: async entity => (await accepted(get(`/${entity}`))).items,
    create: (entity, fields) =>
      accepted(post(`/${entity}`, { id: randomUUID(), ...fields })),
    edit: (entity, id, fields) => accepted(patch(`/${entity}/${id}`, fields)),

    upload: (path, fields, bytes, name = 'file') => {
      const form = new FormData();
      Object.entries(fields).forEach(field => form.append(...field));
      form.append('file', new Blob([bytes]), name);
      return post(path, form);
    },
  };
};
