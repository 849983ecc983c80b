import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import path from 'node:path';

const CLI = path.resolve(import.meta.dirname, '../../server/cli');

export const urlOf = ({ host, port, user, password, database }) => {
  const given = Object.entries({ host, port, user, password }).filter(
    ([, value]) => value,
  );
  return `postgres:///${database}?${new URLSearchParams(given)}`;
};

// Started outside the project, so that no .env file adds to `env`.
const launch = (script, args, { connection, photoDir }, env) => {
  const child = spawn(
    process.execPath,
    ['--max-old-space-size=512', path.join(CLI, script), ...args],
    {
      cwd: tmpdir(),
      env: {
        ...process.env,
        ...{ HOST: '', TLS_CERT: '', TLS_KEY: '', TRUST_PROXY: '', PORT: '0' },
        DATABASE_URL: urlOf(connection),
        PHOTO_DIR: photoDir,
        ...env,
      },
    },
  );
  const output = { stdout: '', stderr: '' };
  for (const name of Object.keys(output))
    child[name].on('data', text => (output[name] += text));
  return {
    child,
    ended: once(child, 'close').then(([code]) => ({ code, ...output })),
  };
};

/** Runs `npm run admin` on a test server's database. Gives `{ code, stdout, stderr }`. */
export const admin = (server, ...args) =>
  launch('admin.js', args, server).ended;

/** Runs `npm start` on a test server's database. It has no `url` if it ended instead. */
export const startProcess = async (server, env) => {
  const { child, ended } = launch('start.js', [], server, env);
  const listening = once(child.stdout, 'data').then(
    text => /https?:\/\/[^/ ]+/.exec(text)[0],
  );
  return {
    url: await Promise.race([listening, ended.then(() => undefined)]),
    ended,
    kill: () => child.kill('SIGKILL') && ended,
  };
};
