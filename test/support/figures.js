import Papa from 'papaparse';
import { accepted } from './client.js';
import { readPdf } from './pdf.js';
import { at, tapsOnVisit } from './taps.js';

export const [MONDAY, TUESDAY, WEDNESDAY, THURSDAY] = [1, 2, 3, 4].map(
  day => `2027-03-0${day}`,
);

export const WEEK = 'from=2027-03-01&to=2027-03-07';

/** Runs `action` on the Sunday before WEEK, so that what it plans is not backdated. */
export const runBeforeWeek = async (server, action) => {
  const now = server.clock.now();
  server.clock.set(at('12:00', '2027-02-28'));
  const result = await action();
  server.clock.set(now);
  return result;
};

/** Starts and completes a visit, and returns its intervention's id. */
export const workVisit = async (person, assignment, date, start, end) => {
  const taps = tapsOnVisit(person, assignment, date);
  await accepted(taps.start(start));
  await accepted(taps.complete(end, { updatedAt: at(end, date) }));
  return taps.id;
};

export const readEntries = async (reader, query = WEEK) =>
  (await reader.read(`/hours?${query}`)).items;

export const readTotals = async (reader, query = WEEK) =>
  (await reader.read(`/insights?${query}`)).totals;

/** The rows of the CSV export, keyed by heading. */
export const readCsvRows = async (reader, query = WEEK) => {
  const file = await reader.read(`/hours?${query}&format=csv`);
  return Papa.parse(String(file), { header: true, skipEmptyLines: true }).data;
};

export const readClientPdfText = async (reader, siteId) =>
  (await readPdf(await reader.read(`/sites/${siteId}/pdf?${WEEK}`))).text;
