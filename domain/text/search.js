// Letters that Unicode does not split into a base and an accent.
const PLAIN_LETTERS = {
  œ: 'oe',
  æ: 'ae',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};

/** Text without case or accents, for searching and matching. */
export const fold = text =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[œæßøłđı]/g, letter => PLAIN_LETTERS[letter]);

export const getSearchWords = query => fold(query).split(/\s+/).filter(Boolean);

/** A test that passes when its texts hold every word of the query. */
export const matcherFor = query => {
  const words = getSearchWords(query);
  if (words.length === 0) return () => true;
  return (...texts) => {
    const haystack = fold(texts.join(' '));
    return words.every(word => haystack.includes(word));
  };
};
