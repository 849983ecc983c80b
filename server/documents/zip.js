import { Zip, ZipPassThrough } from 'fflate';

/**
 * Yields the uncompressed ZIP of `files`, an async iterable of `{ path, content }`.
 * A `content` is bytes, or an async iterable of bytes.
 */
export async function* streamZip(files) {
  const chunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for await (const { path, content } of files) {
    const entry = new ZipPassThrough(path);
    zip.add(entry);
    const parts = content[Symbol.asyncIterator] ? content : [content];
    for await (const bytes of parts) {
      entry.push(bytes);
      yield* chunks.splice(0);
    }
    entry.push(new Uint8Array(), true);
  }
  zip.end();
  yield* chunks;
}
