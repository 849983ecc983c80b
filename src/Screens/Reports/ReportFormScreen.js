import { useNavigation } from '@react-navigation/native';
import { findRunningIntervention } from '@tidyround/domain/interventions/steps';
import { isLead } from '@tidyround/domain/people/roles';
import {
  BODY_LENGTH,
  TITLE_LENGTH,
  createReport,
  editReport,
} from '@tidyround/domain/reports/reports';
import { useState } from 'react';
import { useUserSession } from '../../Context/Engine.js';
import { useTranslation } from '../../Context/Language.js';
import { Card } from '../../Controls/Card.js';
import { FormScreen } from '../../Controls/Forms/FormScreen.js';
import { SwitchField } from '../../Controls/Forms/SwitchField.js';
import { TextField } from '../../Controls/Forms/TextField.js';
import { PhotoField } from '../../Controls/Photos/PhotoField.js';
import { withRecord } from '../../Controls/Screen/withRecord.js';
import { useRecordForm } from '../../Hooks/useRecordForm.js';
import { selectRecords } from '../../Redux/selectors.js';
import {
  ReportDrafts,
  getNewDraftName,
  useReportDrafts,
} from './Controls/ReportDrafts.js';
import { ReportPlaceFields } from './Controls/ReportPlaceFields.js';
import { TitleSuggestions } from './Controls/TitleSuggestions.js';
import { selectVisitWork } from './selectors.js';
import { useSubmitReport } from './useSubmitReport.js';

const OtherDrafts = ({ draftName }) => {
  const navigation = useNavigation();
  return (
    <ReportDrafts
      drafts={useReportDrafts().filter(({ name }) => name !== draftName)}
      onOpen={params => navigation.replace('ReportForm', params)}
    />
  );
};

const buildBlankReport = (records, params, { user, timeZone }) => {
  const { assignmentId, date, cancelReason } = params;
  const visit = assignmentId ? { assignmentId, date } : null;
  // An empty `interventionId` param selects no link, even while a clock is running.
  const linkedId =
    params.interventionId ?? findRunningIntervention(records, user.id)?.id;
  return {
    title: cancelReason ?? '',
    body: '',
    photoIds: [],
    interventionId: visit ? null : linkedId || null,
    siteId: selectVisitWork(records, visit, timeZone)?.siteId ?? null,
    visit,
    needsAction: Boolean(cancelReason),
    cancelsVisit: Boolean(cancelReason),
  };
};

const ReportForm = ({ record, route: { params = {} } }) => {
  const { t } = useTranslation();
  const { store, account } = useUserSession();
  const [blank] = useState(() =>
    buildBlankReport(selectRecords(store.getState()), params, account),
  );
  const draftName = record?.id ?? getNewDraftName(blank);
  const form = useRecordForm({
    create: createReport,
    edit: editReport,
    record,
    blank,
    submitCommand: useSubmitReport(),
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
      <Card>
        <SwitchField
          name="needsAction"
          icon="alert-outline"
          title={t('fieldNames.needsAction')}
          subtitle={!isLead(account.user) && t('reportActions.hint')}
        />
      </Card>
      <ReportPlaceFields isNew={!record} />
    </FormScreen>
  );
};

export const ReportFormScreen = withRecord(
  'reports',
  'reports.edit',
  ReportForm,
);
