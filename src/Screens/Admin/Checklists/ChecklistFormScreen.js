import {
  checklistFor,
  createTemplate,
  deleteTemplate,
  editTemplate,
} from '@tidyround/domain/quality/templates';
import { useState } from 'react';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { Note } from '../../../Controls/Note.js';
import { withRecord } from '../../../Controls/Screen/withRecord.js';
import { ConfirmSheet } from '../../../Controls/Sheets/ConfirmSheet.js';
import { useRun } from '../../../Hooks/useCommands.js';
import { useGoBack } from '../../../Hooks/useGoBack.js';
import { useAll, useRecord } from '../../../Hooks/useRecords.js';
import { AdminForm } from '../Controls/AdminForm.js';
import { LinesField, asLines } from '../Controls/LinesField.js';

const BackToDefault = ({ id }) => {
  const { t } = useTranslation();
  const run = useRun();
  const goBack = useGoBack();
  const [isConfirming, setIsConfirming] = useState(false);
  const title = t('admin.checklists.useDefault');

  const remove = async () => {
    if (await run(deleteTemplate, { id }, t('admin.saved'))) goBack();
  };

  return (
    <>
      <Button
        kind="plain"
        tone="bad"
        icon="delete-outline"
        title={title}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={title}
          message={t('admin.checklists.deleteWarning')}
          confirmTitle={t('admin.checklists.delete')}
          tone="bad"
          onConfirm={remove}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

const ChecklistForm = ({ record, route }) => {
  const { t, i18n } = useTranslation();
  const { siteId = null } = record ?? route.params ?? {};
  const site = useRecord('sites', siteId);
  const labels = checklistFor(
    useAll('checklist-templates'),
    siteId,
    i18n.language,
  );
  return (
    <AdminForm
      title={site?.name ?? t('admin.checklists.default')}
      create={createTemplate}
      edit={editTemplate}
      record={record}
      blank={{ siteId, labels: labels.join('\n') }}
      draftName={record?.id ?? `new/${siteId}`}
      {...asLines('labels')}
    >
      <Note>{t('admin.checklists.effect')}</Note>
      <LinesField name="labels" label={t('fieldNames.labels')} isRequired />
      {record && site && <BackToDefault id={record.id} />}
    </AdminForm>
  );
};

export const ChecklistFormScreen = withRecord(
  'checklist-templates',
  'admin.checklists.one',
  ChecklistForm,
);
