import { wordChanges } from '@tidyround/domain/quality/wording';
import { useTranslation } from '../../../Context/Language.js';
import { Sheet } from '../../../Controls/Sheets/Sheet.js';
import { Timeline } from '../../../Controls/Timeline.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useMe, useRecordSelector } from '../../../Hooks/useRecords.js';

const selectHistoryEntries = (records, check, { t, format, locale }) => {
  const buildAuthorFields = (userId, instant) => ({
    title: records.get('users', userId)?.displayName,
    time: format.dayAndTime(instant),
  });

  const creation = {
    id: check.id,
    icon: 'star-check-outline',
    text: t('quality.created'),
    ...buildAuthorFields(check.inspectorId, check.createdAt),
  };
  const edits = check.history.map(({ id, at, by, changes }) => ({
    id,
    icon: 'pencil-outline',
    text: wordChanges(changes, { records, locale }).join('\n'),
    ...buildAuthorFields(by, at),
  }));

  return [creation, ...edits].reverse();
};

export const HistorySheet = ({ check, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { locale } = useMe();
  const entries = useRecordSelector(selectHistoryEntries, check, {
    t,
    format,
    locale,
  });
  return (
    <Sheet title={t('quality.history')} onClose={onClose}>
      <Timeline entries={entries} />
    </Sheet>
  );
};
