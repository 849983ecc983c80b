import { writeFile } from 'node:fs/promises';
import { createNativeError } from './nativeError.js';
import { forwardRequest } from './network.js';

/** The downloader of react-native-fs. */
export const createDownloadMethods = (phone, { addListener, emitEvent }) => ({
  onDownloadProgress: listener => addListener('DownloadProgress', listener),
  onDownloadResumable: listener => addListener('DownloadResumable', listener),

  downloadFile: async ({ jobId, fromUrl, toFile, headers }) => {
    const { status, bytes, ...response } = await forwardRequest(
      phone,
      fromUrl,
      { headers },
    );
    // Both platforms keep the case of header names, and resolve whatever the status is.
    const result = {
      jobId,
      statusCode: status,
      headers: { 'Content-Type': response.headers['content-type'] },
    };
    if (status >= 300) return { ...result, body: bytes.toString() };

    if (phone.interruptsDownloads || phone.isDiskFull) {
      await writeFile(toFile, bytes.subarray(0, 10));
      throw createNativeError(
        'RNFS',
        phone.isDiskFull
          ? 'write failed: ENOSPC (No space left on device)'
          : 'unexpected end of stream',
      );
    }
    await writeFile(toFile, bytes);
    emitEvent('DownloadProgress', {
      jobId,
      contentLength: bytes.length,
      bytesWritten: bytes.length,
    });
    return result;
  },
});
