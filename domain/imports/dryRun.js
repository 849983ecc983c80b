import { executeCommand } from '../commands/executeCommand.js';
import { createOverlay } from '../records/overlay.js';
import { Refusal, refuseFields } from '../records/refusal.js';
import { buildWrite } from '../records/write.js';
import { listAccessChanges } from './accessChanges.js';
import { catalogue } from './catalogue.js';
import { getChangedFields } from './matching.js';
import { people } from './people.js';
import { planning } from './planning.js';
import { sites } from './sites.js';

/**
 * An importer loads the open records of its `readEntities`. A row is new when it creates one of
 * its `mainEntities`. `createRowSaver` returns the function that saves a row's values or refuses them.
 */
const IMPORTERS = { people, sites, catalogue, planning };

/** The entities whose every open record an import of this `kind` needs. */
export const listEntitiesToRead = kind => IMPORTERS[kind].readEntities;

const catchFieldProblems = work => {
  try {
    work();
    return {};
  } catch (error) {
    if (error instanceof Refusal && error.fields) return error.fields;
    throw error;
  }
};

/**
 * Runs rows through the commands that the forms use, on top of `context.records`,
 * and saves nothing. `outcomes` are then ready to stage, unless there are `errors`.
 */
export const createDryRun = (
  kind,
  { newId, rows, takenLogins, erasedNames, ...context },
) => {
  const { createRowSaver, mainEntities, columnOfField } = IMPORTERS[kind];
  const { records, stage } = createOverlay(context.records);
  const result = { rows: [], errors: [], created: {}, outcomes: [] };
  const getColumn = (entity, field) =>
    columnOfField[`${entity}.${field}`] ?? field;
  let row;

  /** Adds `fields` to the current row of the preview. Its `replaces` accumulate. */
  const annotateRow = ({ replaces, ...fields }) => {
    Object.assign(row, fields);
    if (replaces) row.replaces = { ...row.replaces, ...replaces };
  };

  const skipRow = reason => annotateRow({ action: 'skipped', reason });

  const write = (command, id, body) => {
    const { entity } = command;
    const request = buildWrite(command, id, body);
    const problems = catchFieldProblems(() =>
      result.outcomes.push(executeCommand(request, { ...context, records })),
    );
    refuseFields(
      Object.fromEntries(
        Object.entries(problems)
          .filter(([field]) => !getColumn(entity, field).includes('.'))
          .map(([field, code]) => [getColumn(entity, field), code]),
      ),
    );
    const outcome = result.outcomes.at(-1);
    for (const change of listAccessChanges(records, outcome)) {
      (row.accessChanges ??= []).push(change);
    }
    stage(outcome);
    if (row.action !== 'create') row.action = 'update';
    return records.get(entity, outcome.id);
  };

  const create = (command, fields) => {
    const { entity } = command;
    const record = write(command, undefined, { id: newId(), ...fields });
    (result.created[entity] ??= []).push(record);
    if (mainEntities.includes(entity)) row.action = 'create';
    return record;
  };

  const update = (command, record, fields) => {
    const changes = getChangedFields(record, fields);
    if (Object.keys(changes).length === 0) return record;
    for (const field of Object.keys(changes)) {
      const column = getColumn(command.entity, field);
      if (column in row.values && record[field]?.length > 0) {
        const value =
          field === 'teamId'
            ? records.get('teams', record.teamId).name
            : record[field];
        annotateRow({ replaces: { [column]: value } });
      }
    }
    return write(command, record.id, { ...changes, base: record });
  };

  const saveRow = createRowSaver({
    ...context,
    records,
    rows,
    takenLogins,
    erasedNames,
    newId,
    write,
    create,
    update,
    annotateRow,
    skipRow,
  });

  const runRow = ({
    line,
    texts,
    values,
    problems,
    fault,
    skipReason,
    isIncluded,
  }) => {
    if (skipReason) {
      result.rows.push({ line, action: 'skipped', reason: skipReason, values });
      return;
    }
    row = { line, action: 'unchanged', values };
    const rowErrors = fault
      ? [[null, fault]]
      : Object.entries(
          catchFieldProblems(() => {
            refuseFields(problems);
            saveRow(values, { isIncluded });
          }),
        );
    result.errors.push(
      ...rowErrors.map(([column, code]) => ({ line, column, code })),
    );
    result.rows.push(
      rowErrors.length > 0 ? { line, action: 'error', values: texts } : row,
    );
  };

  return { runRow, result };
};
