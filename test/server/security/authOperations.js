import { PASSWORD } from '../../support/company.js';

const buildTokenBody = ({ user: { tokens } }) => ({
  body: { refreshToken: tokens.refreshToken },
});

/** The routes that no role restricts. */
export const AUTH_OPERATIONS = {
  'GET /health': () => ({}),
  'POST /auth/login': ({ user: { login } }) => ({
    body: { login, password: PASSWORD },
  }),
  'POST /auth/password': () => ({
    body: { currentPassword: PASSWORD, newPassword: 'another password' },
  }),
  'POST /auth/refresh': buildTokenBody,
  'POST /auth/logout': buildTokenBody,
  'GET /auth/forgot': () => ({}),
  'POST /auth/forgot': ({ user: { login } }) => ({ body: { login } }),
  'POST /auth/reset': ({ user: { login } }) => ({
    body: { login, code: '1234 5678', newPassword: 'another password' },
  }),
};
