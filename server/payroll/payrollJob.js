import { sortEntries } from '@tidyround/domain/hours/entries';
import { isPhoneSilent } from '@tidyround/domain/payroll/silentPhones';
import { isMissed } from '@tidyround/domain/payroll/statements';
import { getFileTitle } from '@tidyround/domain/payroll/wording';
import { translatorFor } from '@tidyround/domain/translations/translator';
import { loadLastContacts } from '../auth/lastContacts.js';
import { buildSpreadsheet } from '../documents/spreadsheet.js';
import { buildPayrollSheets } from './payrollSheets.js';
import { readPayroll } from './readPayroll.js';

const buildItem = line => ({
  userId: line.userId,
  displayName: line.displayName,
  staffNumber: line.staffNumber,
  ...line.amounts,
  approved: line.approved,
  changedSinceApproval: Boolean(line.wasApproved) && !line.approved,
  fingerprint: line.fingerprint,
  adjustments: line.adjustments,
  weeks: line.weeks,
});

const buildReview = (lines, lastContacts, context) => ({
  entries: sortEntries(lines.flatMap(line => line.unsettledEntries)),
  missedVisits: sortEntries(
    lines.flatMap(({ work }) =>
      work.unworkedEntries.filter(
        entry => isMissed(entry) && !entry.needsReview,
      ),
    ),
  ),
  silentPhones: lines.flatMap(({ userId, isActive, work }) => {
    const lastContactAt = lastContacts.get(userId) ?? null;
    return isActive && isPhoneSilent(work, lastContactAt, context)
      ? { userId, lastContactAt }
      : [];
  }),
});

export default async (context, { caller, query }) => {
  const { month, userId, format, by } = query;
  const { orgId, locale } = caller.actor;
  const payroll = await readPayroll(context, caller, { month, userId });
  const { status, closedAt, lines } = payroll;

  if (format) {
    const t = translatorFor(locale);
    const { byPerson, byWeek } = buildPayrollSheets(payroll, t);
    const isByWeek = by === 'week';
    return buildSpreadsheet({
      name: getFileTitle(isByWeek ? 'weeks' : 'payroll', payroll, t),
      format,
      locale,
      sheets: isByWeek ? [byWeek, byPerson] : [byPerson, byWeek],
    });
  }

  const review = buildReview(
    status === 'open' ? lines : [],
    await loadLastContacts(context.pool, orgId),
    { month, now: context.clock.now() },
  );
  const items = lines.map(buildItem);
  return { json: { month, status, closedAt, items, review } };
};
