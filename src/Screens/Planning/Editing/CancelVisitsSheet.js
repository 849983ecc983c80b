import { editAssignment } from '@tidyround/domain/planning/editAssignment';
import { useServices } from '../../../Context/Engine.js';
import { useTranslation } from '../../../Context/Language.js';
import { ReasonSheet } from '../../../Controls/Sheets/ReasonSheet.js';
import { Text } from '../../../Controls/Text.js';
import { CANCEL_REASONS } from '../Visit/usePlanChanges.js';

export const CancelVisitsSheet = ({ visits, onSaved, onClose }) => {
  const { t } = useTranslation();
  const { newId } = useServices();
  const count = visits.length;
  const edits = visits.map(({ date, assignment: { id, cancelReason } }) => ({
    id,
    scope: 'day',
    on: date,
    newId: newId(),
    cancelled: true,
    base: { cancelled: false, cancelReason },
  }));
  return (
    <ReasonSheet
      title={t('planning.whyCancel')}
      confirmTitle={t(count > 1 ? 'planning.cancelAll' : 'planning.cancel')}
      command={editAssignment}
      fields={edits}
      name="cancelReason"
      presets={CANCEL_REASONS.map(name => t(`planning.reasons.${name}`))}
      savedMessage={t('planning.cancelled')}
      onSaved={onSaved}
      onClose={onClose}
    >
      <Text tone="muted">{t('planning.visits', { count })}</Text>
    </ReasonSheet>
  );
};
