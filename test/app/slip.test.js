import { formatSlipCode } from '@tidyround/domain/people/slipCode';
import { expect } from 'vitest';
import {
  readSlip,
  signInWithSlip,
} from '../../src/Controllers/Session/slip.js';
import { createDevice } from '../support/device.js';
import { test as baseTest } from '../support/fixtures.js';

const CREDENTIALS = { login: 'ana', temporaryPassword: 'abcd-efgh-ijkl' };

const test = baseTest.extend({
  /** A new install, which knows no server. */
  device: async ({ server }, provide) => {
    const services = { serverUrl: '', serverSchemes: ['http'] };
    const device = await createDevice(server, { services });
    await provide(device);
    device.kill();
  },
});

const scanAndConfirm = ({ engine }, slip) =>
  signInWithSlip(engine, readSlip(engine, formatSlipCode(slip)));

test('a scanned slip sets the server, and asks for a password in its owner’s language', async ({
  server,
  company: { manager, agent },
  device,
}) => {
  await agent.edit('users', agent.id, { locale: 'pt' });
  const { body } = await manager.post(`/users/${agent.id}/reset-password`);

  await scanAndConfirm(device, { ...body, address: server.url });

  expect(device.state()).toMatchObject({
    session: { status: 'choosingPassword' },
    device: { serverUrl: server.url, language: 'pt' },
  });
});

test('a slip that no longer works leaves the server unchanged', async ({
  server,
  device,
}) => {
  await expect(
    scanAndConfirm(device, { ...CREDENTIALS, address: server.url }),
  ).rejects.toThrow('slip_used');
  expect(device.state().device.serverUrl).toBe('');
});

test.for([
  ['https://clean.example/menu', 'not_a_slip'],
  ['["tidyround-slip","clean.example"]', 'not_a_slip'],
  [
    formatSlipCode({ ...CREDENTIALS, address: 'http://a.example@b.example' }),
    'not_a_slip',
  ],
  [
    formatSlipCode({ ...CREDENTIALS, address: 'ftp://clean.example' }),
    'other_server',
  ],
])('scanning %s gives %s', ([text, error], { device }) => {
  expect(readSlip(device.engine, text)).toEqual({ error });
});
