import { createClient } from '../db/pool.js';
import { CHANNEL } from './changeEvents.js';

const RECONNECT_MS = 500;

// Only a query can tell a silent connection from a database with no commits.
const HEARTBEAT_INTERVAL_MS = 15_000;
const QUERY_TIMEOUT_MS = 10_000;

/**
 * Calls `onEvent` with each commit's ChangeEvent, and reconnects when the connection
 * is lost or silent. The events between `onDisconnect()` and `onConnect(clocks)` are lost.
 */
export const openChangeFeed = async (
  { pool, log },
  { onEvent, onConnect, onDisconnect },
) => {
  const connection = { ...pool.connection, query_timeout: QUERY_TIMEOUT_MS };
  let currentClient;
  let reconnectTimer;
  let isClosed = false;

  const logLoss = err => {
    if (!isClosed) log.warn({ err }, 'lost the change feed');
  };

  const sendHeartbeat = client =>
    client.query('select').catch(error => {
      logLoss(error);
      return client.end();
    });

  const connect = async () => {
    let heartbeatTimer;
    const client = createClient(connection)
      .on('notification', ({ payload }) => onEvent(JSON.parse(payload)))
      .on('error', logLoss)
      .once('end', () => {
        clearInterval(heartbeatTimer);
        onDisconnect();
        if (!isClosed) reconnectTimer = setTimeout(connect, RECONNECT_MS);
      });
    currentClient = client;
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      const { rows: clocks } = await client.query(
        'select org_id as "orgId", stamp from clocks',
      );
      heartbeatTimer = setInterval(
        sendHeartbeat,
        HEARTBEAT_INTERVAL_MS,
        client,
      );
      onConnect(clocks);
    } catch {
      await client.end();
    }
  };

  await connect();

  return {
    close: () => {
      isClosed = true;
      clearTimeout(reconnectTimer);
      return currentClient.end();
    },
  };
};
