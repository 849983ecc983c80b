import { parse } from '@tidyround/domain/records/fields';
import { entities } from '@tidyround/domain/records/registry';
import { windowStart } from '@tidyround/domain/records/window';
import { dateAt } from '@tidyround/domain/time/zone';
import { Router } from 'express';
import { z } from 'zod';
import { admit } from '../auth/callers.js';
import { cursorSchema, formatCursor } from './cursor.js';
import { pageSql, pull, withJsonField } from './pull.js';

const LONGEST_WAIT_SECONDS = 25;

const querySchema = z.object({
  cursor: cursorSchema.optional(),
  wait: z.coerce.number().min(0).default(0),
});

const isEmpty = ({ changes, removed, more, reset }) =>
  !reset && !more && Object.keys({ ...changes, ...removed }).length === 0;

const deadlineFor = (res, seconds) => {
  const controller = new AbortController();
  const timer = setTimeout(
    () => controller.abort(),
    Math.min(seconds, LONGEST_WAIT_SECONDS) * 1000,
  );
  res.once('close', () => {
    clearTimeout(timer);
    controller.abort();
  });
  return controller.signal;
};

export const syncRoute = context => {
  const { store, tables, clock, waitingRoom } = context;

  const text = pageSql(
    tables,
    entities,
    entity => `t.stamp > $3 or t.settled_on is null
      or t.settled_on >= $${entities.indexOf(entity) + 4}`,
  );

  const pullFor = (caller, cursor) => {
    const today = dateAt(clock.now(), caller.timeZone);
    const values = entities.map(entity =>
      windowStart(entity, caller.actor.role, today),
    );
    return pull(store, caller, cursor, { name: 'sync page', text, values });
  };

  return Router().get('/sync', async (req, res) => {
    const { cursor, wait } = parse(querySchema, req.query);
    let { caller } = req;
    let page = await pullFor(caller, cursor);

    const deadline = wait > 0 && deadlineFor(res, wait);
    while (
      deadline &&
      isEmpty(page) &&
      (await waitingRoom.waitForNews(caller, page.cursor.stamp, deadline))
    ) {
      // The news may be that this account lost its rights.
      caller = await admit(context, req);
      page = await pullFor(caller, page.cursor);
    }

    const { changes, ...rest } = page;
    const lists = Object.entries(changes).map(
      ([name, texts]) => `"${name}":[${texts.join()}]`,
    );
    res.type('json').send(
      withJsonField('changes', `{${lists.join()}}`, {
        ...rest,
        cursor: formatCursor(page.cursor),
        serverTime: clock.now(),
      }),
    );
  });
};
