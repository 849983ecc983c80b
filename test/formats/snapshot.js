import { readFileSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const SNAPSHOTS_DIRECTORY = path.join(import.meta.dirname, 'snapshots');

/** Storage keys contain the server's URL, so it must not vary with the test port. */
export const DEVICE_OPTIONS = {
  services: { serverUrl: 'https://tidyround.invalid' },
};

/** A device network that sends every request to `server`, whatever its URL. */
export const routeRequestsTo = server => (request, deliver) => {
  request.baseURL = server.url;
  return deliver();
};

export const listVersions = () => readdirSync(SNAPSHOTS_DIRECTORY);

export const getBackupDirectory = version =>
  path.join(SNAPSHOTS_DIRECTORY, version, 'backup');

const getJsonPath = (version, name) =>
  path.join(SNAPSHOTS_DIRECTORY, version, `${name}.json`);

export const readSnapshotJson = (version, name) =>
  JSON.parse(readFileSync(getJsonPath(version, name), 'utf8'));

export const writeSnapshotJson = (version, name, value) =>
  writeFileSync(
    getJsonPath(version, name),
    JSON.stringify(value, null, 2) + '\n',
  );

export const serializeDisk = ({ values, keptPhotos, secret }) => ({
  storage: Object.fromEntries(values),
  photoFiles: Object.fromEntries(
    [...keptPhotos].map(([id, bytes]) => [id, bytes.toString('base64')]),
  ),
  keychain: secret,
});

export const deserializeDisk = ({ storage, photoFiles, keychain }) => ({
  values: new Map(Object.entries(storage)),
  keptPhotos: new Map(
    Object.entries(photoFiles).map(([id, base64]) => [
      id,
      Buffer.from(base64, 'base64'),
    ]),
  ),
  secret: keychain,
});
