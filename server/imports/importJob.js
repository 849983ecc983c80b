import { previewRows, saveRows } from './importRows.js';
import { readFile } from './readFile.js';

export default async (context, { caller, kind, query, bytes }) => {
  const { commit, dateOrder } = query;
  const { rows, ...findings } = await readFile(
    kind,
    Buffer.from(bytes),
    dateOrder,
  );
  const response = { ...findings, rows: [], added: {}, saved: false };
  if (response.errors.length > 0) return { json: response };

  const report = (step, done, total) => {
    // With nobody left to take the slips, the accounts could never be opened.
    context.signal.throwIfAborted();
    context.reportProgress({ step, done, total });
  };
  const run = commit ? saveRows : previewRows;
  const result = await run(context, { caller, kind, rows, report });
  return { json: { ...response, ...result } };
};
