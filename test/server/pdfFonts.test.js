import { expect, test } from 'vitest';
import { createPdf, finishPdf } from '../../server/documents/pdf.js';
import { writeText } from '../../server/documents/pdfText.js';
import { readPdf } from '../support/pdf.js';

const printText = async text => {
  const pdf = createPdf({ title: '', organizationName: '', locale: 'en' });
  writeText(pdf, text);
  return (await finishPdf(pdf)).content;
};

test('a letter stays searchable after an earlier PDF used it only with an accent', async () => {
  await printText('Ž');
  const { text } = await readPdf(await printText('Zone office'));
  expect(text).toContain('Zone office');
});
