import { EventEmitter, once } from 'node:events';
import net from 'node:net';
import { createClient } from '../../server/db/pool.js';

/**
 * A proxy on loopback for the test database. After `silenceAt(text)`, the first
 * connection that sends `text` stays open and passes nothing more, not even its end.
 */
export const startDatabaseProxy = async connection => {
  const { host, port } = createClient(connection);
  const target = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port };
  const events = new EventEmitter();
  const sockets = [];
  let triggerText;

  const listener = net.createServer(clientSocket => {
    const databaseSocket = net.connect(target);
    let isSilent = false;
    clientSocket.on('data', chunk => {
      if (!triggerText || !chunk.includes(triggerText)) return;
      triggerText = undefined;
      isSilent = true;
      events.emit('silenced');
    });
    for (const [source, destination] of [
      [clientSocket, databaseSocket],
      [databaseSocket, clientSocket],
    ]) {
      sockets.push(source);
      source
        .on('data', chunk => isSilent || destination.write(chunk))
        .on('close', () => isSilent || destination.end())
        .on('error', () => {});
    }
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  return {
    connection: {
      ...connection,
      host: '127.0.0.1',
      port: listener.address().port,
    },
    silenceAt: text => {
      triggerText = text;
      return once(events, 'silenced');
    },
    close: () => {
      sockets.forEach(socket => socket.destroy());
      listener.close();
    },
  };
};
