import { useNavigation } from '@react-navigation/native';
import { runningInterventionOf } from '@tidyround/domain/interventions/steps';
import {
  BODY_LENGTH,
  TITLE_LENGTH,
  createReport,
  editReport,
} from '@tidyround/domain/reports/reports';
import { useState } from 'react';
import { useUserSession } from '../../Context/Engine.js';
import { useTranslation } from '../../Context/Language.js';
import { FormScreen } from '../../Controls/Forms/FormScreen.js';
import { TextField } from '../../Controls/Forms/TextField.js';
import { PhotoField } from '../../Controls/Photos/PhotoField.js';
import { withRecord } from '../../Controls/Screen/withRecord.js';
import { useRecordForm } from '../../Hooks/useRecordForm.js';
import { selectRecords } from '../../Redux/selectors.js';
import { InterventionField } from './Controls/InterventionField.js';
import {
  ReportDrafts,
  getNewDraftName,
  useReportDrafts,
} from './Controls/ReportDrafts.js';
import { TitleSuggestions } from './Controls/TitleSuggestions.js';

const OtherDrafts = ({ draftName }) => {
  const navigation = useNavigation();
  return (
    <ReportDrafts
      drafts={useReportDrafts().filter(({ name }) => name !== draftName)}
      onOpen={params => navigation.replace('ReportForm', params)}
    />
  );
};

const ReportForm = ({ record, route: { params = {} } }) => {
  const { t } = useTranslation();
  const { store, account } = useUserSession();
  const getRunningId = () =>
    runningInterventionOf(selectRecords(store.getState()), account.user.id)?.id;
  // An empty `interventionId` param selects no link, even while a clock is running.
  const [interventionId] = useState(
    () => (params.interventionId ?? getRunningId()) || null,
  );
  const draftName = record?.id ?? getNewDraftName(interventionId);
  const form = useRecordForm({
    create: createReport,
    edit: editReport,
    record,
    blank: { title: '', body: '', photoIds: [], interventionId },
    draftName,
    savedMessage: t('reports.saved'),
  });

  return (
    <FormScreen
      form={form}
      title={t(record ? 'reports.edit' : 'reports.new')}
      saveTitle={t('reports.save')}
    >
      {!record && !params.rejectedWriteId && (
        <OtherDrafts draftName={draftName} />
      )}
      <TextField
        name="title"
        icon="format-title"
        label={t('fieldNames.title')}
        limit={TITLE_LENGTH}
        isRequired
      >
        <TitleSuggestions />
      </TextField>
      <TextField
        name="body"
        icon="text"
        label={t('fieldNames.body')}
        placeholder={t('reports.bodyHint')}
        limit={BODY_LENGTH}
        multiline
      />
      <PhotoField />
      <InterventionField />
    </FormScreen>
  );
};

export const ReportFormScreen = withRecord(
  'reports',
  'reports.edit',
  ReportForm,
);
