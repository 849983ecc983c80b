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
 * An importer `reads` some entities whole, and a row is new when it `makes` one
 * of these. `start` gives the function that saves a row's values or refuses them.
 */
const IMPORTERS = { people, sites, catalogue, planning };

/** The entities whose every open record an import of this `kind` needs. */
export const listEntitiesToRead = kind => IMPORTERS[kind].reads;

const problemsOf = work => {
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
export const createRehearsal = (
  kind,
  { newId, rows, takenLogins, erasedNames, ...context },
) => {
  const { start, makes, columnOfField } = IMPORTERS[kind];
  const { records, stage } = createOverlay(context.records);
  const result = { rows: [], errors: [], created: {}, outcomes: [] };
  const columnOf = (entity, field) =>
    columnOfField[`${entity}.${field}`] ?? field;
  let row;

  /** Adds `fields` to the current row of the preview. Its `replaces` accumulate. */
  const annotate = ({ replaces, ...fields }) => {
    Object.assign(row, fields);
    if (replaces) row.replaces = { ...row.replaces, ...replaces };
  };

  const skip = reason => annotate({ action: 'skipped', reason });

  const write = (command, id, body) => {
    const { entity } = command;
    const request = buildWrite(command, id, body);
    const problems = problemsOf(() =>
      result.outcomes.push(executeCommand(request, { ...context, records })),
    );
    refuseFields(
      Object.fromEntries(
        Object.entries(problems)
          .filter(([field]) => !columnOf(entity, field).includes('.'))
          .map(([field, code]) => [columnOf(entity, field), code]),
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
    if (makes.includes(entity)) row.action = 'create';
    return record;
  };

  const update = (command, record, fields) => {
    const changes = getChangedFields(record, fields);
    if (Object.keys(changes).length === 0) return record;
    for (const field of Object.keys(changes)) {
      const column = columnOf(command.entity, field);
      if (column in row.values && record[field]?.length > 0) {
        const value =
          field === 'teamId'
            ? records.get('teams', record.teamId).name
            : record[field];
        annotate({ replaces: { [column]: value } });
      }
    }
    return write(command, record.id, { ...changes, base: record });
  };

  const saveRow = start({
    ...context,
    records,
    rows,
    takenLogins,
    erasedNames,
    newId,
    write,
    create,
    update,
    annotate,
    skip,
  });

  const run = ({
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
    const found = fault
      ? [[null, fault]]
      : Object.entries(
          problemsOf(() => {
            refuseFields(problems);
            saveRow(values, { isIncluded });
          }),
        );
    result.errors.push(
      ...found.map(([column, code]) => ({ line, column, code })),
    );
    result.rows.push(
      found.length > 0 ? { line, action: 'error', values: texts } : row,
    );
  };

  return { run, result };
};
