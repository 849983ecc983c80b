import { runningInterventionOf } from '@tidyround/domain/interventions/steps';
import {
  BODY_LENGTH,
  TITLE_LENGTH,
  createReport,
  editReport,
} from '@tidyround/domain/reports/reports';
import { useState } from 'react';
import { useTranslation } from '../../Context/Language.js';
import { FormScreen } from '../../Controls/Forms/FormScreen.js';
import { TextField } from '../../Controls/Forms/TextField.js';
import { PhotoField } from '../../Controls/Photos/PhotoField.js';
import { withRecord } from '../../Controls/Screen/withRecord.js';
import { useRecordForm } from '../../Hooks/useRecordForm.js';
import { useMe, useRecordSelector } from '../../Hooks/useRecords.js';
import { InterventionField } from './Controls/InterventionField.js';
import {
  ReportDrafts,
  getNewDraftName,
  useReportDrafts,
} from './Controls/ReportDrafts.js';
import { TitleSuggestions } from './Controls/TitleSuggestions.js';

const ReportForm = ({ record, route: { params = {} }, navigation }) => {
  const { t } = useTranslation();
  const running = useRecordSelector(runningInterventionOf, useMe().id);
  // An empty `interventionId` param selects no link, even while a clock is running.
  const [interventionId] = useState(
    (params.interventionId ?? running?.id) || null,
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
  const otherDrafts = useReportDrafts().filter(
    ({ name }) => name !== draftName,
  );

  return (
    <FormScreen
      form={form}
      title={t(record ? 'reports.edit' : 'reports.new')}
      saveTitle={t('reports.save')}
    >
      {!record && !params.rejectedWriteId && (
        <ReportDrafts
          drafts={otherDrafts}
          onOpen={draftParams => navigation.replace('ReportForm', draftParams)}
        />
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
