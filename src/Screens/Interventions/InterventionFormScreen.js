import {
  DESCRIPTION_LENGTH,
  createAdHoc,
  editIntervention,
} from '@tidyround/domain/interventions/adHoc';
import { isRework } from '@tidyround/domain/interventions/interventions';
import { isLead } from '@tidyround/domain/people/roles';
import { useRef } from 'react';
import { useToday } from '../../Context/Clock.js';
import { useUserSession } from '../../Context/Engine.js';
import { useTranslation } from '../../Context/Language.js';
import { Button } from '../../Controls/Button.js';
import { CrewField } from '../../Controls/Forms/CrewField.js';
import { DateField } from '../../Controls/Forms/DateTimeField.js';
import { FormScreen } from '../../Controls/Forms/FormScreen.js';
import { PlaceFields } from '../../Controls/Forms/PlaceFields.js';
import { TextField } from '../../Controls/Forms/TextField.js';
import { withRecord } from '../../Controls/Screen/withRecord.js';
import { useAttempt } from '../../Hooks/useFailure.js';
import { useRecordForm } from '../../Hooks/useRecordForm.js';
import { useMe, useRecord } from '../../Hooks/useRecords.js';
import { buildTapWrite } from './buildTapWrite.js';
import { useClockSwitch } from './Controls/ClockSwitch.js';

const valuesSchema = createAdHoc.schema.omit({ id: true });

const blankFor = (
  { siteId = null, sectorId = siteId, ...params },
  me,
  today,
) => ({
  siteId,
  sectorId,
  description: params.description ?? '',
  agentIds: [params.agentId ?? []].flat(),
  // An agent's draft may be finished on another day, so it holds no date.
  date: isLead(me) ? today : null,
  checkId: params.checkId ?? null,
  requestId: params.requestId ?? null,
  reportId: params.reportId ?? null,
});

const InterventionForm = ({ record, route, navigation }) => {
  const { t } = useTranslation();
  const { submitAll, account } = useUserSession();
  const me = useMe();
  const attempt = useAttempt();
  const params = route.params ?? {};
  const writesBeforeStart = useRef(null);
  const scansAfterSave = useRef(false);

  const handleCreated = async id => {
    if (scansAfterSave.current) {
      navigation.replace('Scan', { id, opensWork: true });
      return;
    }
    const writes = writesBeforeStart.current;
    if (writes)
      await attempt(
        () =>
          submitAll([
            ...writes,
            buildTapWrite({ id }, 'start', account.timeZone),
          ]),
        t('interventions.taken.start'),
      );
    navigation.replace('Intervention', { id });
  };
  const form = useRecordForm({
    create: createAdHoc,
    edit: editIntervention,
    record,
    blank: blankFor(params, me, useToday()),
    draftName:
      record?.id ??
      params.checkId ??
      params.requestId ??
      params.reportId ??
      params.siteId ??
      'new',
    savedMessage: t('interventions.saved'),
    onSaved: record ? undefined : handleCreated,
  });
  const submitForm = (writes = null, { scans = false } = {}) => {
    scansAfterSave.current = scans;
    writesBeforeStart.current = writes;
    return form.submit();
  };
  const clockSwitch = useClockSwitch(submitForm);
  // Invalid values are submitted directly, to show their errors before any prompt.
  const submitAndStart = () =>
    valuesSchema.safeParse(form.getValues()).success
      ? clockSwitch.begin()
      : submitForm();

  const agentIds = form.watch('agentIds');
  // Rework is usually for an agent who has yet to be chosen.
  const isMine =
    agentIds.includes(me.id) || (agentIds.length === 0 && !isRework(params));
  const createTitle = isRework(params)
    ? 'quality.planRework'
    : 'interventions.formTitle';
  const isPlanned = !record || record.status === 'planned';
  const saveButton = { title: t('common.save'), onPress: () => submitForm() };
  const site = useRecord('sites', form.watch('siteId'));
  const startProps = site?.hasCode
    ? {
        saveTitle: t('presence.scanToStart'),
        onSave: () => submitForm(null, { scans: true }),
      }
    : { saveTitle: t('interventions.startNow'), onSave: submitAndStart };
  const footer =
    !record && isMine
      ? {
          ...startProps,
          footerStart: <Button kind="outline" {...saveButton} />,
        }
      : { saveTitle: saveButton.title, onSave: saveButton.onPress };

  return (
    <FormScreen
      form={form}
      title={t(record ? 'interventions.edit' : createTitle)}
      {...footer}
    >
      {isPlanned && <PlaceFields />}
      <TextField
        name="description"
        icon="text"
        label={t('fieldNames.description')}
        placeholder={t('interventions.descriptionHint')}
        limit={DESCRIPTION_LENGTH}
        isRequired
        multiline
      />
      {isLead(me) && <CrewField placeholder={t('interventions.myself')} />}
      {isLead(me) && isPlanned && (
        <DateField
          name="date"
          icon="calendar-outline"
          label={t('interventions.dueDate')}
        />
      )}
      {clockSwitch.sheet}
    </FormScreen>
  );
};

export const InterventionFormScreen = withRecord(
  'interventions',
  'interventions.edit',
  InterventionForm,
);
