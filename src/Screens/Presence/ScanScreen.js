import { parseLabelText } from '@tidyround/domain/presence/codeFormat';
import { useRef, useState } from 'react';
import { useUserSession } from '../../Context/Engine.js';
import { useTranslation } from '../../Context/Language.js';
import { Button } from '../../Controls/Button.js';
import { Column } from '../../Controls/Layout.js';
import { ScannerFrame } from '../../Controls/Scanner/ScannerFrame.js';
import { Screen } from '../../Controls/Screen/Screen.js';
import { EmptyState } from '../../Controls/States.js';
import { useGoBack } from '../../Hooks/useGoBack.js';
import { useLookup, useRecordSelector } from '../../Hooks/useRecords.js';
import { useClockSwitch } from '../Interventions/Controls/ClockSwitch.js';
import { useSteps } from '../Interventions/useSteps.js';
import { useSubmitStep } from '../Interventions/useSubmitStep.js';
import { CodeSheet } from './CodeSheet.js';
import { selectWorkToScan } from './selectors.js';

const NothingToScan = () => {
  const { t } = useTranslation();
  return (
    <Screen title={t('presence.scanTitle')}>
      <EmptyState icon="qrcode-remove" message={t('presence.nothingToScan')} />
    </Screen>
  );
};

const Scan = ({ intervention, step, onSaved }) => {
  const { t } = useTranslation();
  const getSite = useLookup('sites');
  const submitStep = useSubmitStep(intervention);
  const isOffered = useSteps(intervention).includes(step);
  const [warning, setWarning] = useState(null);
  const [isTyping, setIsTyping] = useState(false);
  const siteCode = useRef(undefined);
  // The camera reports the same label several times a second.
  const isSubmitted = useRef(false);

  const saveTap = async precedingWrites => {
    isSubmitted.current = true;
    const fields = { siteCode: siteCode.current };
    isSubmitted.current = await submitStep(step, { precedingWrites, fields });
    if (isSubmitted.current) onSaved();
  };
  const clockSwitch = useClockSwitch(saveTap);

  const submitCode = code => {
    if (isSubmitted.current || clockSwitch.sheet) return undefined;
    siteCode.current = code;
    return step === 'start' ? clockSwitch.begin() : saveTap();
  };

  const handleScan = text => {
    const label = parseLabelText(text);
    const labelSite = label && getSite(label.siteId);
    if (!labelSite) {
      setWarning(t('presence.notALabel'));
    } else if (labelSite.id !== intervention.siteId) {
      setWarning(t('presence.otherSite', { name: labelSite.name }));
    } else if (!isTyping) {
      submitCode(label.code);
    }
  };

  if (!isOffered && !isSubmitted.current) return <NothingToScan />;
  return (
    <ScannerFrame
      title={t('presence.scanTitle')}
      caption={getSite(intervention.siteId)?.name}
      hint={t('presence.scanHint')}
      warning={warning}
      onScan={handleScan}
      footer={
        <Column fill gap={4}>
          <Button
            kind="outline"
            icon="keyboard-outline"
            title={t('presence.typeCode')}
            onPress={() => setIsTyping(true)}
          />
          <Button
            kind="plain"
            title={t(`presence.withoutScan.${step}`)}
            onPress={() => submitCode(undefined)}
          />
        </Column>
      }
    >
      {clockSwitch.sheet}
      {isTyping && (
        <CodeSheet
          siteId={intervention.siteId}
          confirmTitle={t(`interventions.steps.${step}`)}
          onCode={submitCode}
          onClose={() => setIsTyping(false)}
        />
      )}
    </ScannerFrame>
  );
};

/** Takes `step` on an intervention, with the code of its site's label if the user has it. */
export const ScanScreen = ({ route, navigation }) => {
  const { id, step = 'start', opensWork } = route.params;
  const { timeZone } = useUserSession().account;
  const goBack = useGoBack();
  const intervention = useRecordSelector(selectWorkToScan, id, timeZone);
  const openWork = () => navigation.replace('Intervention', { id });

  if (!intervention) return <NothingToScan />;
  return (
    <Scan
      intervention={intervention}
      step={step}
      onSaved={opensWork ? openWork : goBack}
    />
  );
};
