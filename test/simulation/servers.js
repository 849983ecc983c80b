import { createServer } from '../../server/createServer.js';
import { createPool } from '../../server/db/pool.js';
import { createLog } from '../../server/log.js';

// A restart fails the requests in flight. The witnesses hear of any other failure.
const log = createLog({ write: () => {} });

const openServer = async ({ connection, clock, photoStore }, sabotage) => {
  // Few, because each connection plans the sync statements again after every restart.
  const pool = createPool({ ...connection, max: 3 });
  if (sabotage?.query) {
    pool.on('connect', client => {
      const query = client.query.bind(client);
      client.query = (first, ...rest) => query(sabotage.query(first), ...rest);
    });
  }
  const api = await createServer({ pool, clock, photoStore, log });
  const url = await api.listen(0, '127.0.0.1');
  return { url, stop: () => api.close(0).then(() => pool.end()) };
};

/** Two more servers on a test server's database, as behind a load balancer. */
export const openServers = async (server, sabotage) => {
  const open = () => openServer(server, sabotage);
  const running = [];
  const start = async () => running.push(await open(), await open());
  await start();
  return {
    urls: () => running.map(({ url }) => url),
    restartOne: async () => {
      running.push(await open());
      await running.shift().stop();
    },
    start,
    stop: () => Promise.all(running.splice(0).map(({ stop }) => stop())),
  };
};
