import { entities } from '@tidyround/domain/commands/registry';
import {
  anyInstant,
  date,
  requiredText,
  uuid,
} from '@tidyround/domain/records/fields';
import { refuseFields } from '@tidyround/domain/records/refusal';
import { addDays } from '@tidyround/domain/time/dates';
import { instantOf } from '@tidyround/domain/time/zone';
import { z } from 'zod';
import { sendBytes } from '../http/sendBytes.js';
import { cursorSchema, formatCursor } from './cursor.js';
import { findCursorAt, recordListRead } from './listReads.js';
import { stringifyPage } from './pageJson.js';
import {
  FIRST_CONDITION_PARAMETER,
  buildFilteredPageSql,
  buildPageSql,
} from './pageSql.js';
import { pullPage } from './pull.js';

const position = z.union([cursorSchema, anyInstant]);

const buildQueryFields = ({ filters = [], datedBy }, { byField }) => ({
  updatedSince: position.optional(),
  since: position.optional(),
  ...(datedBy && { from: date.optional(), to: date.optional() }),
  ...Object.fromEntries(
    filters.map(field => [
      field,
      (byField.get(field).type === 'uuid'
        ? uuid
        : requiredText(100)
      ).optional(),
    ]),
  ),
});

const listPeriodComparisons = (
  { datedBy },
  { byField },
  { from, to },
  timeZone,
) => {
  if (!datedBy) return [];
  const first = byField.get(datedBy.first ?? datedBy);
  const lastSql = datedBy.last
    ? `coalesce(t.${byField.get(datedBy.last).column}, 'infinity')`
    : `t.${first.column}`;
  const getStart = day =>
    first.type === 'date' ? day : instantOf(day, '00:00', timeZone);
  return [
    [`${lastSql} >=`, from && getStart(from)],
    [`t.${first.column} <`, to && getStart(addDays(to, 1))],
  ];
};

/** `[sql, value]` pairs for the filters and dates that `query` names. */
const listComparisons = (entity, table, query, timeZone) =>
  [
    ...(entity.filters ?? []).map(field => [
      `t.${table.byField.get(field).column} =`,
      query[field],
    ]),
    ...listPeriodComparisons(entity, table, query, timeZone),
  ].filter(([, value]) => value !== undefined);

/** Returns the page query for the records that pass `comparisons`. */
const buildListQuery = (tables, entity, comparisons) => {
  const condition = comparisons
    .map(([sql], index) => `${sql} $${FIRST_CONDITION_PARAMETER + index}`)
    .join(' and ');
  const conditionValues = comparisons.map(([, value]) => value);
  const text = condition
    ? buildFilteredPageSql(tables, entity, condition)
    : buildPageSql(tables, [entity]);
  return { getStatement: () => ({ text, conditionValues }) };
};

const createListRoute = (context, entity) => {
  const { store, tables } = context;
  const table = tables.get(entity.name);

  const sendList = async ({ caller, query }, res) => {
    refuseFields({ since: query.since && query.updatedSince && 'repeated' });
    const since = query.updatedSince ?? query.since;
    const isInstant = typeof since === 'string';
    const cursor = isInstant
      ? await findCursorAt(context, caller, since)
      : since;
    const comparisons = listComparisons(entity, table, query, caller.timeZone);
    const pageQuery = buildListQuery(tables, entity, comparisons);
    const [page] = await Promise.all([
      pullPage(store, caller, cursor, () => pageQuery),
      recordListRead(context, caller),
    ]);

    await sendBytes(
      res.type('json'),
      stringifyPage('items', page.changes[entity.name] ?? [], {
        removed: page.removed[entity.name] ?? [],
        updatedSince: formatCursor(page.cursor),
        more: page.more,
        reset: page.reset,
      }),
    );
  };

  return {
    method: 'GET',
    path: `/${entity.name}`,
    query: buildQueryFields(entity, table),
    allowsEmpty: ['updatedSince', 'since'],
    handle: sendList,
  };
};

export const createListRoutes = context =>
  entities.map(entity => createListRoute(context, entity));
