import { fork } from 'node:child_process';

export default async function startServer({ rootDir }) {
  const serverProcess = fork('test/phone/support/server.js', { cwd: rootDir });
  globalThis.serverProcess = serverProcess;
  const environment = await new Promise((resolve, reject) => {
    serverProcess.once('message', resolve);
    serverProcess.once('exit', code =>
      reject(
        new Error(`The test server exited with code ${code} before listening`),
      ),
    );
  });
  Object.assign(process.env, environment);
}
