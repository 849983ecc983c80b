import { buildStepWrite } from '@tidyround/domain/interventions/steps';
import { useUserSession } from '../../../Context/Engine.js';
import { useTranslation } from '../../../Context/Language.js';
import { ReasonSheet } from '../../../Controls/Sheets/ReasonSheet.js';

const REASONS = ['noAccess', 'siteClosed', 'clientAsked', 'noEquipment'];

/** Cancels `intervention`, which may be a visit that nobody has started. */
export const CancelSheet = ({ intervention, onClose }) => {
  const { t } = useTranslation();
  const { timeZone } = useUserSession().account;
  const [command, fields] = buildStepWrite(intervention, 'cancelled', {
    timeZone,
  });
  return (
    <ReasonSheet
      title={t('interventions.cancelQuestion')}
      confirmTitle={t('interventions.cancel')}
      command={command}
      fields={fields}
      name="cancelReason"
      presets={REASONS.map(name => t(`interventions.reasons.${name}`))}
      savedMessage={t('notices.intervention.cancelled.title')}
      onClose={onClose}
    />
  );
};
