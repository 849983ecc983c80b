import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { ConfirmSheet } from '../../../Controls/Sheets/ConfirmSheet.js';
import { Text } from '../../../Controls/Text.js';
import { useMe, useRecordSelector } from '../../../Hooks/useRecords.js';
import { selectColleagueNames } from '../selectors.js';
import { CompletionSummary } from './CompletionSummary.js';

/** Asks before `step`, and says whose time it changes. */
export const StepConfirmation = ({
  intervention,
  step,
  replacesLeadStop,
  onScan,
  ...sheetProps
}) => {
  const { t } = useTranslation();
  const names = useRecordSelector(
    selectColleagueNames,
    intervention,
    useMe().id,
    step === 'pause' ? ['running'] : ['running', 'paused'],
  );
  return (
    <ConfirmSheet
      title={t(`interventions.confirmations.${step}.title`)}
      confirmTitle={t(`interventions.confirmations.${step}.confirm`)}
      {...sheetProps}
    >
      {step === 'complete' && <CompletionSummary intervention={intervention} />}
      {step === 'start' && <Text>{t('interventions.startForCrewHint')}</Text>}
      {step === 'finish' && replacesLeadStop && (
        <Text>{t('interventions.replacesLeadStop')}</Text>
      )}
      {step === 'stopClocks' && (
        <Text>{t('interventions.stopsClocks', { names })}</Text>
      )}
      {step === 'pause' && Boolean(names) && (
        <Text>{t('interventions.pausesClocks', { names })}</Text>
      )}
      {onScan && (
        <Button
          kind="outline"
          icon="qrcode-scan"
          title={t(`presence.scanAnd.${step}`)}
          onPress={onScan}
        />
      )}
    </ConfirmSheet>
  );
};
