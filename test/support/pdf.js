import { extractText } from 'unpdf';

// unpdf skips some pictures on Node 20, so they are read from the file's dictionaries.
const PICTURE = /\/Subtype \/Image[^>]*?\/Width (\d+)\s+\/Height (\d+)/g;

/** A PDF's `text` on one line, that of each of its `pages`, and its `pictureSizes`. */
export const readPdf = async bytes => {
  const { text } = await extractText(new Uint8Array(bytes));
  const pages = text.map(page => page.replace(/\s+/g, ' '));
  const pictureSizes = [...bytes.toString('latin1').matchAll(PICTURE)].map(
    ([, ...sides]) => sides.map(Number),
  );
  return { pages, text: pages.join(' '), pictureSizes };
};
