import { downloadFile, stopDownload } from '@dr.pogodin/react-native-fs';

const MINUTE_MS = 60_000;

const OPTIONS = {
  cacheable: false,
  progressInterval: 250,
  connectionTimeout: MINUTE_MS,
  // The server sends nothing while it builds an export, for up to 30 minutes.
  readTimeout: 35 * MINUTE_MS,
  // iOS applies this to the whole download, in the foreground too.
  backgroundTimeout: 24 * 60 * MINUTE_MS,
};

const normalizeHeaders = headers =>
  Object.fromEntries(
    Object.entries(headers)
      .filter(([, value]) => value)
      .map(([name, value]) => [name.toLowerCase(), value]),
  );

const runDownload = (options, signal) =>
  new Promise((resolve, reject) => {
    const { jobId, promise } = downloadFile({
      ...OPTIONS,
      ...options,
      // When iOS could resume a failed download, it calls this and never settles `promise`.
      resumable: () => reject(new Error('The download was interrupted')),
    });
    const stop = () => stopDownload(jobId);
    signal.addEventListener('abort', stop);
    promise
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', stop));
  });

/**
 * Returns an `http` service that streams a successful response's body to `path`,
 * which XMLHttpRequest would hold in memory. `data` is the body of any other response.
 */
export const createDownloadTransport = path => ({
  request: async ({ baseURL, url, headers, signal, onDownloadProgress }) => {
    const options = {
      fromUrl: `${baseURL}${url}`,
      toFile: path,
      headers: normalizeHeaders(headers),
      progress: ({ bytesWritten, contentLength }) =>
        onDownloadProgress?.({
          loaded: bytesWritten,
          // An unknown length is -1.
          total: contentLength > 0 ? contentLength : undefined,
        }),
    };
    const result = await runDownload(options, signal);
    return {
      status: result.statusCode,
      headers: normalizeHeaders(result.headers),
      data: new TextEncoder().encode(result.body ?? ''),
    };
  },
});
