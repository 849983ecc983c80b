import { createRequest } from '@tidyround/domain/requests/filing';
import {
  DESCRIPTION_LENGTH,
  REQUEST_TYPES,
  SUBJECT_LENGTH,
} from '@tidyround/domain/requests/requests';
import { useEffect } from 'react';
import { useToday } from '../../Context/Clock.js';
import { useTranslation } from '../../Context/Language.js';
import { Section } from '../../Controls/Card.js';
import { ChoiceField } from '../../Controls/Forms/ChoiceField.js';
import { FormScreen } from '../../Controls/Forms/FormScreen.js';
import { PastDateWarning } from '../../Controls/Forms/PastDateWarning.js';
import { PickerField } from '../../Controls/Forms/PickerField.js';
import { SiteField } from '../../Controls/Forms/PlaceFields.js';
import { TextField } from '../../Controls/Forms/TextField.js';
import { Note } from '../../Controls/Note.js';
import { PhotoField } from '../../Controls/Photos/PhotoField.js';
import { useCurrentSiteId } from '../../Hooks/useCurrentSiteId.js';
import { useRecordForm } from '../../Hooks/useRecordForm.js';
import { useMe } from '../../Hooks/useRecords.js';
import { AbsenceDays } from './Controls/AbsenceDays.js';
import { AbsenceKindField } from './Controls/AbsenceKindField.js';
import { OverlapWarnings } from './Controls/OverlapWarnings.js';
import { useTeamOptions } from './useTeamOptions.js';

export const RequestFormScreen = () => {
  const { t } = useTranslation();
  const today = useToday();
  const me = useMe();
  const team = useTeamOptions();
  const currentSiteId = useCurrentSiteId();
  const timeOff = t('requests.timeOff');

  const form = useRecordForm({
    create: createRequest,
    blank: {
      type: null,
      siteId: currentSiteId,
      onBehalfOf: null,
      firstDay: today,
      lastDay: today,
      absenceKind: 'other',
      subject: '',
      description: '',
      photoId: null,
    },
    toFields: ({ firstDay, lastDay, absenceKind, siteId, ...values }) =>
      values.type === 'absence'
        ? {
            ...values,
            firstDay,
            lastDay,
            absenceKind,
            subject: values.subject.trim() || timeOff,
          }
        : { ...values, siteId },
    savedMessage: t('requests.saved'),
  });
  const isAbsence = form.watch('type') === 'absence';
  const { clearErrors } = form;

  // An absence has a default subject, so an earlier `required` error is stale.
  useEffect(() => {
    if (isAbsence) clearErrors('subject');
  }, [isAbsence, clearErrors]);

  return (
    <FormScreen
      form={form}
      title={t('requests.new')}
      saveTitle={t('requests.send')}
    >
      <ChoiceField
        name="type"
        icon="shape-outline"
        label={t('fieldNames.type')}
        options={REQUEST_TYPES.map(value => ({
          value,
          title: t(`requests.types.${value}`),
        }))}
        isGrid
        isRequired
      />
      {team.length > 0 && (
        <PickerField
          name="onBehalfOf"
          icon="account-outline"
          label={t('fieldNames.onBehalfOf')}
          options={[{ value: null, title: t('requests.myself') }, ...team]}
        />
      )}
      {isAbsence && (
        <Section icon="calendar-remove-outline" title={t('requests.days')}>
          <AbsenceDays />
          <PastDateWarning name="firstDay" />
          <OverlapWarnings authorId={form.watch('onBehalfOf') ?? me.id} />
          <AbsenceKindField />
          <Note icon="shield-lock-outline">
            {t('requests.noMedicalDetail')}
          </Note>
        </Section>
      )}
      <TextField
        name="subject"
        icon="format-title"
        label={t('fieldNames.subject')}
        placeholder={isAbsence ? timeOff : undefined}
        limit={SUBJECT_LENGTH}
        isRequired={!isAbsence}
      />
      <TextField
        name="description"
        icon="text"
        label={t('fieldNames.description')}
        limit={DESCRIPTION_LENGTH}
        multiline
      />
      {!isAbsence && <SiteField />}
      <PhotoField name="photoId" />
    </FormScreen>
  );
};
