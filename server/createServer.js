import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { createContext } from './createContext.js';
import { createApp } from './http/createApp.js';
import { createMessageClasses } from './http/messageClasses.js';
import { startListReads } from './sync/listReads.js';
import { openLongPollRegistry } from './sync/longPollRegistry.js';

const IDLE_SWEEP_MS = 20;

// Outlasts a proxy's usual 60 s: a request is reset if it is sent as the server closes its connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

/** The API, and the `browserApp` if one is handed in, ready to `listen`. */
export const createServer = async ({ browserApp, tls, ...services }) => {
  const context = await createContext(services);
  await startListReads(context);
  const longPollRegistry = await openLongPollRegistry(context);
  const app = createApp({ ...context, longPollRegistry }, browserApp);
  const options = {
    ...tls,
    ...createMessageClasses(app),
    keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
  };
  const server = (tls ? https : http).createServer(options, app);

  return {
    app,
    context,
    server,

    listen: async (port, host) => {
      await once(server.listen(port, host), 'listening');
      const name = host.includes(':') ? `[${host}]` : host;
      return `${tls ? 'https' : 'http'}://${name}:${server.address().port}`;
    },

    /** Ends the long polls, and gives requests `graceMs` to finish. */
    close: async (graceMs = 5000) => {
      await longPollRegistry.close();
      const sweep = setInterval(
        () => server.closeIdleConnections(),
        IDLE_SWEEP_MS,
      );
      const cutOff = setTimeout(() => server.closeAllConnections(), graceMs);
      await new Promise(resolve => server.close(resolve));
      clearInterval(sweep);
      clearTimeout(cutOff);
    },
  };
};
