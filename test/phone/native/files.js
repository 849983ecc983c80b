import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { createDownloadMethods } from './download.js';
import { createNativeError } from './nativeError.js';

const readDirectory = async directory => {
  const names = await fs.readdir(directory);
  return Promise.all(
    names.map(async name => {
      const filePath = path.join(directory, name);
      // The file may have been moved since `readdir`.
      const { size, mtimeMs } = await fs.stat(filePath).catch(() => ({}));
      return { name, path: filePath, size, mtime: mtimeMs / 1000 };
    }),
  );
};

export const createFileModules = (phone, bridge) => ({
  ReactNativeFs: {
    ...createDownloadMethods(phone, bridge),
    getConstants: () => ({
      DocumentDirectoryPath: phone.getDirectory('documents'),
      CachesDirectoryPath: phone.getDirectory('caches'),
      TemporaryDirectoryPath: phone.getDirectory('temporary'),
    }),
    exists: async filePath => existsSync(filePath),
    mkdir: directory => fs.mkdir(directory, { recursive: true }),
    unlink: filePath => fs.rm(filePath, { recursive: true }),
    writeFile: (filePath, base64) => fs.writeFile(filePath, base64, 'base64'),
    moveFile: async (source, target) => {
      if (phone.isIos && existsSync(target)) throw createNativeError('EEXIST');
      await fs.rename(source, target);
    },
    readDir: readDirectory,
  },

  RNShare: {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: async ({ url, urls = [url] }) => {
      const filePath = fileURLToPath(urls[0]);
      // Android's FileProvider exposes only the cache directory.
      if (!filePath.startsWith(phone.getDirectory('caches')))
        throw createNativeError(
          'EUNSPECIFIED',
          `No content URI for ${filePath}`,
        );
      const bytes = await fs.readFile(filePath);
      phone.sharedFiles.push({ name: path.basename(filePath), bytes });
      // The user dismisses the share sheet, which must not count as a failure.
      return { success: false, message: 'CANCELED' };
    },
  },

  RNDocumentPicker: {
    pick: async () => {
      const [file] = phone.selectedFiles;
      if (!file) throw createNativeError('OPERATION_CANCELED');
      const { name, mimeType: type, buffer } = file;
      const uri = `content://documents/${name}`;
      return [{ uri, name, type, nativeType: type, size: buffer.length }];
    },
    keepLocalCopy: async ({ files: [{ fileName }] }) => {
      const filePath = path.join(phone.getDirectory('caches'), fileName);
      return fs.writeFile(filePath, phone.selectedFiles[0].buffer).then(
        () => [{ status: 'success', localUri: pathToFileURL(filePath).href }],
        ({ code }) => [{ status: 'error', copyError: code }],
      );
    },
  },
});
