import { findOverlappingAbsences } from '@tidyround/domain/requests/absences';
import { useWatch } from 'react-hook-form';
import { useTranslation } from '../../../Context/Language.js';
import { useParentForm } from '../../../Controls/Forms/Field.js';
import { FormWarning } from '../../../Controls/Forms/FormWarnings.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { useDaysText } from '../useDaysText.js';

/** Names the other absences of `authorId` that share a day with the form's. */
export const OverlapWarnings = ({ id, authorId }) => {
  const { t } = useTranslation();
  const formatDays = useDaysText();
  const [firstDay, lastDay] = useWatch({
    control: useParentForm().control,
    name: ['firstDay', 'lastDay'],
  });
  const overlaps = useRecordSelector(findOverlappingAbsences, {
    id,
    authorId,
    firstDay,
    lastDay,
  });
  return overlaps.map(other => (
    <FormWarning
      key={other.id}
      text={t(
        other.outcome
          ? 'requests.overlapsAccepted'
          : 'requests.overlapsPending',
        { days: formatDays(other) },
      )}
    />
  ));
};
