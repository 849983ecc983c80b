import { entities, getEntity } from '@tidyround/domain/commands/registry';
import {
  buildNamePattern,
  buildPersonPatterns,
  compilePatterns,
} from '@tidyround/domain/erasure/mentionPatterns';
import { isManager } from '@tidyround/domain/people/roles';
import { formerName } from '@tidyround/domain/people/users';
import { requiredText } from '@tidyround/domain/records/fields';
import { refuseFields } from '@tidyround/domain/records/refusal';
import { dateAt } from '@tidyround/domain/time/zone';
import { z } from 'zod';
import { flushAccountLog } from '../auth/accountLog.js';
import { eraseMentions, findCandidates } from './mentions.js';
import { mapTypedText } from './typedText.js';

const MAX_RECORD_COUNT = 200;
const MAX_TEXT_LENGTH = 60;
const EXCERPT_MARGIN = 50;

const text = requiredText(MAX_TEXT_LENGTH);

const target = z.strictObject({
  entity: z.enum(
    entities
      .filter(({ readers }) => readers !== 'owner')
      .map(({ name }) => name),
  ),
  id: requiredText(100),
});

const parsePerson = body => {
  refuseFields({ text: !buildNamePattern(body.text) && 'invalid' });
  return { displayName: body.text };
};

const buildExcerpt = ({ input, index, 0: mention }) => {
  const start = Math.max(0, index - EXCERPT_MARGIN);
  const end = index + mention.length + EXCERPT_MARGIN;
  return `${start > 0 ? '…' : ''}${input.slice(start, end)}${end < input.length ? '…' : ''}`;
};

const findFirstMatch = (entity, record, regex) => {
  const matches = [];
  mapTypedText(getEntity(entity), record, typedText =>
    matches.push(...typedText.matchAll(regex)),
  );
  return matches[0];
};

const findMentions = async (reader, tables, patterns) => {
  const candidates = await findCandidates(reader, tables, patterns, {
    limit: MAX_RECORD_COUNT + 1,
  });
  refuseFields({ text: candidates.length > MAX_RECORD_COUNT && 'too_common' });

  const regex = compilePatterns(patterns);
  const items = [];
  for (const { entity, id } of candidates.filter(
    each => target.safeParse(each).success,
  )) {
    const record = await reader.getRecord(entity, id);
    const match = findFirstMatch(entity, record, regex);
    if (match)
      items.push({
        entity,
        id,
        createdAt: record.createdAt,
        excerpt: buildExcerpt(match),
      });
  }
  return items;
};

/** For what an erasure cannot recognise: a first name, a nickname or a misspelling. */
export const createMentionRoutes = ({
  store,
  tables,
  pool,
  accountLog,
  log,
}) => [
  {
    // A POST keeps the name out of URLs, and so out of logs.
    method: 'POST',
    path: '/mentions/search',
    allows: isManager,
    body: { text },
    handle: async ({ caller, body }, res) => {
      const patterns = buildPersonPatterns(parsePerson(body));
      const items = await store.read(caller, reader =>
        findMentions(reader, tables, patterns),
      );
      res.json({ items });
    },
  },
  {
    method: 'POST',
    path: '/mentions/replace',
    allows: isManager,
    body: { text, records: z.array(target).min(1).max(MAX_RECORD_COUNT) },
    handle: async ({ caller, body }, res) => {
      const options = {
        person: parsePerson(body),
        targets: body.records,
        replacement: formerName(caller.actor.locale),
        isTargeted: true,
      };
      const { orgId } = caller.actor;
      const { targets } = await store.transact(caller, ({ db, now }) =>
        eraseMentions(
          { db, tables, orgId, now, today: dateAt(now, caller.timeZone) },
          options,
        ),
      );
      await flushAccountLog({ pool, accountLog, log });
      res.json({ count: targets.length });
    },
  },
];
