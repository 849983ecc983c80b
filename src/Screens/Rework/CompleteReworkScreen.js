import { refuseFields } from '@tidyround/domain/records/refusal';
import { BODY_LENGTH, createReport } from '@tidyround/domain/reports/reports';
import { useRef } from 'react';
import { useUserSession } from '../../Context/Engine.js';
import { useTranslation } from '../../Context/Language.js';
import { Button } from '../../Controls/Button.js';
import { Card } from '../../Controls/Card.js';
import { FormScreen } from '../../Controls/Forms/FormScreen.js';
import { TextField } from '../../Controls/Forms/TextField.js';
import { Note } from '../../Controls/Note.js';
import { PhotoField } from '../../Controls/Photos/PhotoField.js';
import { withRecord } from '../../Controls/Screen/withRecord.js';
import { useGoBack } from '../../Hooks/useGoBack.js';
import { useRecordForm } from '../../Hooks/useRecordForm.js';
import {
  useMe,
  useRecord,
  useRecordSelector,
  useWhere,
} from '../../Hooks/useRecords.js';
import { buildTapWrite } from '../Interventions/buildTapWrite.js';
import { CompletionSummary } from '../Interventions/Controls/CompletionSummary.js';
import { selectClockControl } from '../Interventions/selectors.js';
import { useSteps } from '../Interventions/useSteps.js';
import { ReportItem } from '../Reports/Items/ReportItem.js';

const CLOSING_STEPS = ['complete', 'finish'];

const hasProof = ({ photoIds, body }) =>
  photoIds.length > 0 || body.trim() !== '';

/** Asks for an after photo or a reason, saves it as a report, and completes the rework. */
const CompleteRework = ({ record: intervention, navigation }) => {
  const { t } = useTranslation();
  const { submitAll, account } = useUserSession();
  const goBack = useGoBack();
  const { id, siteId } = intervention;
  const reports = useWhere('reports', { interventionId: id });
  const site = useRecord('sites', siteId);
  const { startsOwnClock } = useRecordSelector(
    selectClockControl,
    intervention,
    useMe(),
  );
  // A colleague or a lead may close the work while this form is open.
  const step = useSteps(intervention).find(name =>
    CLOSING_STEPS.includes(name),
  );
  const scansAfterSave = useRef(false);

  const submitProof = (command, report) => {
    refuseFields({
      photoIds: ![report, ...reports].some(hasProof) && 'photo_or_reason',
    });
    const isClosing = step && !scansAfterSave.current;
    return submitAll(
      [
        hasProof(report) && [command, report],
        isClosing && buildTapWrite(intervention, step, account.timeZone),
      ].filter(Boolean),
    );
  };
  const form = useRecordForm({
    create: createReport,
    blank: {
      title: t('rework.reportTitle'),
      interventionId: id,
      photoIds: [],
      body: '',
    },
    draftName: `rework_${id}`,
    submitCommand: submitProof,
    savedMessage: t('rework.saved'),
    onSaved: () =>
      scansAfterSave.current
        ? navigation.replace('Scan', { id, step })
        : goBack(),
  });
  const submitForm = ({ scans }) => {
    scansAfterSave.current = scans;
    return form.submit();
  };

  return (
    <FormScreen
      form={form}
      title={t('rework.complete')}
      saveTitle={step ? t(`interventions.steps.${step}`) : t('common.save')}
      onSave={() => submitForm({ scans: false })}
    >
      <Note icon="camera-outline">{t('rework.photoHint')}</Note>
      {reports.map(report => (
        <ReportItem key={report.id} id={report.id} hidesSite />
      ))}
      <PhotoField />
      <TextField
        name="body"
        icon="camera-off-outline"
        label={t('rework.reason')}
        limit={BODY_LENGTH}
        multiline
      />
      {step === 'complete' && (
        <Card>
          <CompletionSummary intervention={intervention} />
        </Card>
      )}
      {step && site?.hasCode && startsOwnClock && (
        <Button
          kind="outline"
          icon="qrcode-scan"
          title={t(`presence.scanAnd.${step}`)}
          onPress={() => submitForm({ scans: true })}
        />
      )}
    </FormScreen>
  );
};

export const CompleteReworkScreen = withRecord(
  'interventions',
  'rework.complete',
  CompleteRework,
);
