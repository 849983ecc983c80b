import {
  CODE_ALPHABET,
  appendCheckCharacter,
  buildLabelText,
  hasValidChecksum,
  normalizeCode,
  parseLabelText,
} from '@tidyround/domain/presence/codeFormat';
import { expect, test } from 'vitest';

const siteId = '5b0c1f0e-7c57-4a52-9a0e-3d1f6f2b8c41';
const code = appendCheckCharacter('01ABCDEFG', siteId);

test('a generated code passes its checksum', () => {
  expect(hasValidChecksum(code, siteId)).toBe(true);
});

test('any single wrong character fails the checksum', () => {
  const typos = [...code].flatMap((_, index) =>
    [...CODE_ALPHABET].map(
      character => code.slice(0, index) + character + code.slice(index + 1),
    ),
  );
  const passing = typos.filter(typo => hasValidChecksum(typo, siteId));
  expect(new Set(passing)).toEqual(new Set([code]));
});

test('a typed code may have lower case, separators and look-alike letters', () => {
  expect(normalizeCode(' olabc-def gh')).toBe('01ABCDEFGH');
});

test('a label names its site and code', () => {
  expect(parseLabelText(buildLabelText({ siteId, code }))).toEqual({
    siteId,
    code,
  });
});

test('another QR code is no label', () => {
  expect(parseLabelText('https://example.org/menu')).toBeNull();
});
