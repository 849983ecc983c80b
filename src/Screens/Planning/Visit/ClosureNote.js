import { useNavigation } from '@react-navigation/native';
import { findClosure } from '@tidyround/domain/planning/closedDays';
import { editAssignment } from '@tidyround/domain/planning/editAssignment';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { Note } from '../../../Controls/Note.js';
import { useCan } from '../../../Hooks/useCommands.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';

/** Says why the site is closed on the day of `visit`, and what that means for it. */
export const ClosureNote = ({ visit: { date, assignment, state } }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const closure = useRecordSelector(findClosure, assignment.siteId, date);
  const canEdit = useCan(editAssignment, assignment);
  if (!closure || state === 'cancelled') return null;

  const { reason } = closure;
  if (state === 'closed') {
    return (
      <Note tone="muted" icon="lock-outline">
        {t('closures.visitClosed', { reason })}
      </Note>
    );
  }
  if (state !== 'to_reschedule') {
    return <Note tone="warning">{t('closures.visitStands', { reason })}</Note>;
  }
  return (
    <>
      <Note tone="warning">{t('closures.visitOwed', { reason })}</Note>
      {canEdit && (
        <Button
          small
          icon="calendar-arrow-right"
          title={t('closures.reschedule')}
          onPress={() =>
            navigate('AssignmentForm', {
              id: assignment.id,
              date,
              scope: 'day',
            })
          }
        />
      )}
    </>
  );
};
