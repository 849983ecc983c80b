import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';

const checkSettings = settings => {
  const directory = mkdtempSync(path.join(tmpdir(), 'tidyround-settings-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const settingsPath = path.join(directory, 'app.json');
  writeFileSync(settingsPath, JSON.stringify(settings));
  return spawnSync(
    process.execPath,
    ['scripts/checkStoreSettings.mjs', settingsPath],
    { encoding: 'utf8' },
  );
};

test.for(['', 'brightside.test/privacy'])(
  'a release build fails if privacyPolicyUrl is "%s"',
  privacyPolicyUrl => {
    expect(checkSettings({ privacyPolicyUrl })).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/^error: Set privacyPolicyUrl/),
    });
  },
);

test('a release build accepts an https privacyPolicyUrl', () => {
  const privacyPolicyUrl = 'https://brightside.test/privacy';
  expect(checkSettings({ privacyPolicyUrl }).status).toBe(0);
});
