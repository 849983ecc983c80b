import {
  CachesDirectoryPath,
  mkdir,
  moveFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import Share from 'react-native-share';
import uuid from 'react-native-uuid';
import { pathOfUri, removeIfThere, uriOfPath, writeBytes } from './disk.js';
import { createDownloadTransport } from './download.js';

// Android lets other apps read from the cache only.
const SHARED = `${CachesDirectoryPath}/shared`;

const noneIfCancelled = error => {
  if (error.code === errorCodes.OPERATION_CANCELED) return [];
  throw error;
};

/** The receiving app may read a file long after the sheet has closed, so they stay until sign-out. */
export const clearSharedFiles = () => removeIfThere(SHARED);

/** Moves a picked file to where `clearSharedFiles` deletes it, and returns its new URI. */
const moveToShared = async uri => {
  const sourcePath = pathOfUri(uri);
  const directory = `${SHARED}/${uuid.v4()}`;
  const targetPath = `${directory}/${sourcePath.split('/').at(-1)}`;
  await mkdir(directory);
  await moveFile(sourcePath, targetPath);
  return uriOfPath(targetPath);
};

const pickFile = async acceptedTypes => {
  const [file] = await pick({ type: acceptedTypes }).catch(noneIfCancelled);
  if (!file) return null;

  // The right to read what was picked lapses, and an import is sent twice: to preview, then to save.
  const name = file.name ?? 'file';
  const [copy] = await keepLocalCopy({
    files: [{ uri: file.uri, fileName: name }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') throw new Error(copy.copyError);

  const uri = await moveToShared(copy.localUri);
  const type = file.type ?? 'application/octet-stream';
  return { name, size: file.size, part: { uri, name, type } };
};

const shareFile = async ({ name, type }, writeFile) => {
  const path = `${SHARED}/${name}`;
  await mkdir(SHARED);
  await removeIfThere(path);
  await writeFile(path).catch(async error => {
    await removeIfThere(path);
    // The API client wraps each error of a transport in a NetworkFault.
    throw error.cause?.message.includes('ENOSPC') ? error.cause : error;
  });
  await Share.open({ url: uriOfPath(path), type, failOnCancel: false });
};

export const files = {
  share: ({ bytes, ...file }) =>
    shareFile(file, path => writeBytes(path, bytes)),

  /** `fetchFile(transport)` must send a GET without `params` through `transport`. */
  shareDownload: ({ fetchFile, ...file }) =>
    shareFile(file, path => fetchFile(createDownloadTransport(path))),

  pickSpreadsheet: () => pickFile([types.csv, types.xlsx, types.plainText]),

  // Not the photo picker, whose JPEG has no transparency.
  pickImage: () => pickFile([types.images]),
};
