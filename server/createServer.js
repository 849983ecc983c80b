import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { createContext } from './createContext.js';
import { createApp } from './http/createApp.js';
import { openWaitingRoom } from './sync/waitingRoom.js';

const IDLE_SWEEP_MS = 20;

/** The API, and the `browserApp` if one is handed in, ready to `listen`. */
export const createServer = async ({ browserApp, tls, ...services }) => {
  const context = await createContext(services);
  const waitingRoom = await openWaitingRoom(context);
  const app = createApp({ ...context, waitingRoom }, browserApp);
  const server = tls ? https.createServer(tls, app) : http.createServer(app);

  return {
    app,
    context,
    server,

    listen: async (port, host) => {
      await once(server.listen(port, host), 'listening');
      const name = host.includes(':') ? `[${host}]` : host;
      return `${tls ? 'https' : 'http'}://${name}:${server.address().port}`;
    },

    /** Answers the waiting pulls, and gives requests `graceMs` to finish. */
    close: async (graceMs = 5000) => {
      await waitingRoom.close();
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
