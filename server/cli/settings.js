import { existsSync, readFileSync } from 'node:fs';
import { userInfo } from 'node:os';
import path from 'node:path';
import { parseIntoClientConfig } from 'pg-connection-string';
import { SetupProblem } from './setupProblems.js';

if (existsSync('.env')) process.loadEnvFile('.env');

const { env } = process;

// The parser reads the files that sslrootcert, sslcert and sslkey name.
const parseDatabaseUrl = url => {
  try {
    return parseIntoClientConfig(url);
  } catch (error) {
    if (error.syscall !== 'open') throw error;
    throw new SetupProblem(
      `${error.path} cannot be read: correct its path in DATABASE_URL.`,
    );
  }
};

/** pg's settings for DATABASE_URL. What it leaves out comes from PG* variables. */
export const databaseConnection = (url = env.DATABASE_URL) => {
  if (!/^postgres(ql)?:\/\//.test(url)) {
    throw new SetupProblem(
      'Set DATABASE_URL to your database, such as postgres://user:password@localhost/tidyround (see .env.example).',
    );
  }
  const connection = parseDatabaseUrl(url);
  return {
    ...connection,
    user: connection.user || env.PGUSER || userInfo().username,
  };
};

export const photoDir = (fallback = 'data/photos') =>
  path.resolve(env.PHOTO_DIR || fallback);

const readTls = () => {
  if (!env.TLS_CERT && !env.TLS_KEY) return undefined;
  if (![env.TLS_CERT, env.TLS_KEY].every(file => file && existsSync(file))) {
    throw new SetupProblem(
      'Set both TLS_CERT and TLS_KEY to files that exist.',
    );
  }
  return { cert: readFileSync(env.TLS_CERT), key: readFileSync(env.TLS_KEY) };
};

// Express takes a number of hops, or a list of the proxies' addresses.
const parseTrustProxy = value => {
  if (value === 'false') return false;
  if (value === 'true') return 1;
  return /^\d+$/.test(value) ? Number(value) : value;
};

export const listenSettings = () => {
  const port = Number(env.PORT || 3000);
  const host = env.HOST || '127.0.0.1';
  const tls = readTls();
  const isLoopback = /^(localhost|::1|127(\.\d+){3})$/.test(host);
  // Other machines can reach a server on loopback only through a proxy on this one.
  const trustProxy = parseTrustProxy(
    env.TRUST_PROXY || (isLoopback ? 'loopback' : 'false'),
  );

  if (!Number.isInteger(port) || port < 0 || port > 65_535) {
    throw new SetupProblem('Set PORT to a whole number up to 65535.');
  }
  if (!isLoopback && !tls && !trustProxy) {
    throw new SetupProblem(
      `To listen on ${host}, set TLS_CERT and TLS_KEY, or TRUST_PROXY if an HTTPS proxy stands in front.`,
    );
  }
  return { port, host, tls, trustProxy };
};
