// pdfkit shapes Arabic and Hebrew words, but has no bidirectional algorithm.
import { addBidiMarks, isolateNumbers } from '@tidyround/domain/text/bidi';
import { getDirection } from '@tidyround/domain/translations/languages';
import createBidi from 'bidi-js';
import { START, WIDTH } from './pdfStyle.js';

const bidi = createBidi();

const RTL_SCRIPT = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;
const SCRIPT_CHARACTER = /[^\p{Script=Common}\p{Script=Inherited}]/u;
const FORMAT_CONTROLS = /\p{Cf}/gu;
const ELLIPSIS = '…';

export const hasRtlScript = text => RTL_SCRIPT.test(text);

export const isRtlLocale = locale => getDirection(locale) === 'rtl';

/** Moves `box`, an `{ x, width }`, to the opposite side of a right-to-left page. */
export const mirrorBox = (pdf, box) =>
  isRtlLocale(pdf.locale)
    ? { ...box, x: 2 * START + WIDTH - box.x - box.width }
    : box;

const removeControls = text => text.replace(FORMAT_CONTROLS, '');

/** Splits `paragraph` after spaces, and inside a word that fits no line. */
const breakLines = (paragraph, fits) => {
  const lines = [''];
  for (const word of paragraph.split(/(?<= )/)) {
    for (const part of fits(word) ? [word] : word) {
      const line = lines.at(-1);
      if (!line || fits(line + part)) lines[lines.length - 1] += part;
      else lines.push(part);
    }
  }
  return lines;
};

/** Returns the runs of one direction in `line`. Runs and their characters go from left to right. */
const orderRuns = (line, levels, level) => {
  const paragraphs = [{ start: 0, end: line.length - 1, level }];
  const runs = [];
  let runLevel;
  for (const index of bidi.getReorderedIndices(line, { levels, paragraphs })) {
    const mirrored =
      levels[index] % 2 && bidi.getMirroredCharacter(line[index]);
    if (levels[index] !== runLevel) runs.push('');
    runLevel = levels[index];
    runs[runs.length - 1] += mirrored || line[index];
  }
  return runs.map(removeControls).filter(Boolean);
};

const layOutParagraph = (paragraph, fits) => {
  const { levels, paragraphs } = bidi.getEmbeddingLevels(paragraph);
  const level = paragraphs[0]?.level ?? 0;
  let end = 0;
  return breakLines(paragraph, fits).map(line => {
    const start = end;
    end += line.length;
    const runs = orderRuns(line.trimEnd(), levels.slice(start, end), level);
    return { runs, isRtl: level === 1 };
  });
};

/**
 * Breaks `text` into the `{ runs, isRtl }` lines that `fits` accepts, in visual
 * order. In a right-to-left `locale`, any paragraph with Arabic runs that way.
 */
export const layOutBidiText = (text, { locale, fits }) =>
  (isRtlLocale(locale) ? addBidiMarks(text) : isolateNumbers(text))
    .split('\n')
    .flatMap(paragraph =>
      layOutParagraph(paragraph, line => fits(removeControls(line).trimEnd())),
    );

/** fontkit reverses any run in a right-to-left script, even one of Arabic digits. */
export const toFontkitOrder = run =>
  hasRtlScript(SCRIPT_CHARACTER.exec(run)?.[0] ?? '')
    ? [...run].reverse().join('')
    : run;

/** Ends `line` with an ellipsis, dropping its last characters until it `fits`. */
export const truncateLine = ({ runs, isRtl }, fits) => {
  const kept = [...runs];
  while (
    kept.length > 0 &&
    !fits(kept.map(toFontkitOrder).join('') + ELLIPSIS)
  ) {
    const index = isRtl ? 0 : kept.length - 1;
    kept[index] = isRtl ? kept[index].slice(1) : kept[index].slice(0, -1);
    if (!kept[index]) kept.splice(index, 1);
  }
  return { runs: isRtl ? [ELLIPSIS, ...kept] : [...kept, ELLIPSIS], isRtl };
};
