import {
  anyInstant,
  date,
  requiredText,
  uuid,
} from '@tidyround/domain/records/fields';
import { entities } from '@tidyround/domain/commands/registry';
import { refuseFields } from '@tidyround/domain/records/refusal';
import { addDays } from '@tidyround/domain/time/dates';
import { instantOf } from '@tidyround/domain/time/zone';
import { z } from 'zod';
import { cursorAt, cursorSchema, formatCursor } from './cursor.js';
import { FIRST_CONDITION_PARAMETER, buildPageSql } from './pageSql.js';
import { pullPage, withJsonField } from './pull.js';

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

const cursorFrom = (since, caller) => {
  if (typeof since !== 'string') return since;
  const stamp = Math.max(0, Math.min(Date.parse(since), caller.clock.stamp));
  return cursorAt(stamp, caller);
};

/** `[test, value]` pairs for the dates and filters that a query names. */
const testsFor = (entity, { byField }, query, timeZone) => {
  const tests = (entity.filters ?? []).map(field => [
    `t.${byField.get(field).column} =`,
    query[field],
  ]);
  if (entity.datedBy) {
    const { column, type } = byField.get(entity.datedBy);
    const startOf = day =>
      type === 'date' ? day : instantOf(day, '00:00', timeZone);
    const lastDay = entity.lastsUntilSettled
      ? `coalesce(t.settled_on, 'infinity')`
      : `t.${column}`;
    tests.push(
      [`${lastDay} >=`, query.from && startOf(query.from)],
      [`t.${column} <`, query.to && startOf(addDays(query.to, 1))],
    );
  }
  return tests.filter(([, value]) => value !== undefined);
};

export const listRoutes = ({ store, tables }) =>
  entities.map(entity => {
    const table = tables.get(entity.name);

    const sendList = async ({ caller, query }, res) => {
      refuseFields({ since: query.since && query.updatedSince && 'repeated' });
      const tests = testsFor(entity, table, query, caller.timeZone);
      const conditions = tests.map(
        ([test], index) => `${test} $${FIRST_CONDITION_PARAMETER + index}`,
      );
      const sql = buildPageSql(
        tables,
        [entity],
        () => conditions.join(' and ') || 'true',
      );
      const cursor = cursorFrom(query.updatedSince ?? query.since, caller);
      const conditionValues = tests.map(([, value]) => value);
      const queryRows = async (db, values) =>
        (await db.query(sql, [...values, ...conditionValues])).rows;
      const page = await pullPage(store, caller, cursor, queryRows);

      const items = page.changes[entity.name] ?? [];
      res.type('json').send(
        withJsonField('items', `[${items.join()}]`, {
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
  });
