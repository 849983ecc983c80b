import { accepted, clientFor, request } from './client.js';
import { PASSWORD } from './company.js';

export const postLogin = (server, login, password = PASSWORD, headers) =>
  request(server, 'POST', '/auth/login', { login, password }, headers);

/** Returns a client with new tokens. A server process needs them, as it runs on the real clock. */
export const signInClient = async (server, { login }) =>
  clientFor(server, await accepted(postLogin(server, login)));
