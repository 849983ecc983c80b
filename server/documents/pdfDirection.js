// pdfkit shapes each Arabic or Hebrew word, but sets all words from left to right.

const RIGHT_TO_LEFT = /(?=\p{L})[\p{Script=Arabic}\p{Script=Hebrew}]/u;
const LETTER = /\p{L}/u;
const KEEP_LAST_SPACE = '\u200B';

// pdfkit moves the space after such a word to its left, so it needs a second one.
const spaced = (word, index, words) =>
  RIGHT_TO_LEFT.test(word) && !RIGHT_TO_LEFT.test(words[index + 1] ?? word)
    ? `${word}  `
    : `${word} `;

/** Groups words by direction. Numbers and signs go with the word before them. */
const runsOf = (words, startsBackwards) => {
  const runs = [{ isBackwards: startsBackwards, words: [] }];
  for (const word of words) {
    const isBackwards = RIGHT_TO_LEFT.test(word);
    if (LETTER.test(word) && isBackwards !== runs.at(-1).isBackwards) {
      runs.push({ isBackwards, words: [] });
    }
    const run = runs.at(-1);
    run.words[run.isBackwards ? 'unshift' : 'push'](word);
  }
  return startsBackwards ? runs.reverse() : runs;
};

const reorder = (paragraph, fits) => {
  const startsBackwards = RIGHT_TO_LEFT.test(LETTER.exec(paragraph)[0]);
  const set = line =>
    runsOf(line, startsBackwards)
      .flatMap(({ words }) => words)
      .map(spaced)
      .join('') + KEEP_LAST_SPACE;

  const lines = [];
  for (const word of paragraph.trim().split(/ +/)) {
    const line = lines.at(-1);
    if (line && fits(set([...line, word]))) line.push(word);
    else lines.push([word]);
  }
  return lines.map(set).join('\n');
};

/** Breaks right-to-left text into lines that `fits` allows, each in the order of the eye. */
export const inVisualOrder = (text, fits) =>
  text.replace(/.+/g, paragraph =>
    RIGHT_TO_LEFT.test(paragraph) ? reorder(paragraph, fits) : paragraph,
  );
