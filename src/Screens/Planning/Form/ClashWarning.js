import {
  createAssignment,
  endProblem,
} from '@tidyround/domain/planning/assignments';
import { findOverlaps } from '@tidyround/domain/planning/overlaps';
import { isAbsent } from '@tidyround/domain/requests/absences';
import { useTranslation } from '../../../Context/Language.js';
import { useParentForm } from '../../../Controls/Forms/Field.js';
import { Column } from '../../../Controls/Layout.js';
import { Note } from '../../../Controls/Note.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { selectNames, selectPlace } from '../selectors.js';
import { slotText } from '../slotText.js';

const CLASHES_NAMED = 3;

const slotSchema = createAssignment.schema.omit({
  id: true,
  siteId: true,
  sectorId: true,
});

const findClashes = (records, slot, { visit, series }) => {
  const others = records
    .all('assignments')
    .filter(({ seriesId }) => seriesId !== series?.seriesId);
  const keepsRhythm = series?.everyWeeks === slot.everyWeeks;
  const rhythmFrom = keepsRhythm ? series.rhythmFrom : undefined;
  return findOverlaps(others, { ...slot, rhythmFrom }).filter(
    clash => clash.visit.id !== visit?.id,
  );
};

const selectWarnings = (records, values, edited, { t, format }) => {
  const slot = slotSchema.safeParse(values).data;
  if (!slot || endProblem(slot)) return [];

  const clashes = findClashes(records, slot, edited);
  const unnamed = clashes.length - CLASHES_NAMED;
  return [
    ...slot.agentIds
      .filter(id => isAbsent(records, id, slot.date))
      .map(id =>
        t('planning.absentWarning', {
          name: records.get('users', id)?.displayName,
          day: format.date(slot.date, 'weekday'),
        }),
      ),
    ...clashes.slice(0, CLASHES_NAMED).map(({ visit, agentIds }) =>
      t('planning.overlap', {
        names: selectNames(records, agentIds).join(', '),
        site: selectPlace(records, visit.assignment).siteName,
        day: format.date(visit.date, 'weekdayShort'),
        slot: slotText(visit.assignment),
      }),
    ),
    ...(unnamed > 0 ? [t('planning.moreOverlaps', { count: unnamed })] : []),
  ];
};

/** Warns, and never blocks. The `visit` or `series` being edited is no clash. */
export const ClashWarning = edited => {
  const { t } = useTranslation();
  const format = useFormat();
  // Copied, because the form mutates the object that `watch` returns.
  const values = { ...useParentForm().watch() };
  const warnings = useRecordSelector(selectWarnings, values, edited, {
    t,
    format,
  });
  if (warnings.length === 0) return null;

  return (
    <Column role="status">
      <Note tone="warning">
        {[...warnings, t('planning.canStillSave')].join('\n')}
      </Note>
    </Column>
  );
};
