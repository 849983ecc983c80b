import { exists, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { fromByteArray } from 'base64-js';

// The file system takes plain paths, and everything else escaped addresses.
export const uriOfPath = path =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

export const pathOfUri = uri =>
  decodeURIComponent(uri.replace(/^file:\/\//, ''));

export const removeIfThere = path =>
  unlink(path).catch(async error => {
    if (await exists(path)) throw error;
  });

/** `bytes` is an ArrayBuffer, a typed array, or text. */
export const writeBytes = (path, bytes) =>
  typeof bytes === 'string'
    ? writeFile(path, bytes, 'utf8')
    : writeFile(path, fromByteArray(new Uint8Array(bytes)), 'base64');
