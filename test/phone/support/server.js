import { once } from 'node:events';
import { createServer } from 'node:http';
import { PASSWORD, createCompany } from '../../support/company.js';
import { START, startServer } from '../../support/server.js';
import prepareTemplate from '../../support/template.js';

// Runs the real server in a child process, because Jest's sandbox emulates the phone.

const dropDatabases = await prepareTemplate();
const server = await startServer();
server.clock.freeze(START);

// Responds to every request with a new company fixture.
const fixtureServer = createServer(async (request, response) => {
  const company = await createCompany(server);
  response.end(
    JSON.stringify({ ...company, url: server.url, password: PASSWORD }),
  );
}).listen(0, '127.0.0.1');
await once(fixtureServer, 'listening');

// While Babel blocks Jest's event loop, its client would not see a connection time out.
server.server.keepAliveTimeout = 0;
fixtureServer.keepAliveTimeout = 0;

process.send({
  FIXTURE_SERVER_URL: `http://127.0.0.1:${fixtureServer.address().port}`,
  TEST_SERVER_URL: server.url,
  TEST_SERVER_TIME: START,
});

await once(process, 'disconnect');
fixtureServer.close();
await server.stop();
await dropDatabases();
