import { openFile } from './readFile.js';
import { findSavedMapping, loadSavedMappings } from './savedMappings.js';

export default async (context, { caller, kind, query, options, bytes }) => {
  const { commit, dateOrder } = query;
  // The mappings and the importers load while another process reads the workbook.
  const [{ header, source }, savedMappings, { parseTable }, importers] =
    await Promise.all([
      openFile(kind, Buffer.from(bytes), options),
      context.store.read(caller, ({ db }) => loadSavedMappings(db, kind)),
      import('./parseTable.js'),
      import('./importRows.js'),
    ]);
  const mapping = options.mapping ?? findSavedMapping(savedMappings, header);
  const { rows, ...table } = parseTable(kind, header, {
    ...options,
    mapping,
    dateOrder,
  });
  const response = { ...source, ...table, rows: [], added: {}, saved: false };
  if (response.errors.length > 0) return { json: response };

  const reportProgress = (step, done, total) => {
    // With nobody left to take the slips, the accounts could never be opened.
    context.signal.throwIfAborted();
    context.reportProgress({ step, done, total });
  };
  const run = commit ? importers.commitRows : importers.previewRows;
  const job = { caller, kind, header, options, rows, reportProgress };
  return { json: { ...response, ...(await run(context, job)) } };
};
