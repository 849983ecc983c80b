import { Zip, ZipPassThrough } from 'fflate';

/** Yields the ZIP of `files`, an async iterable of `{ path, content }` that needs no compression. */
export async function* streamZip(files) {
  const chunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for await (const { path, content } of files) {
    const entry = new ZipPassThrough(path);
    zip.add(entry);
    entry.push(content, true);
    yield* chunks.splice(0);
  }
  zip.end();
  yield* chunks;
}
