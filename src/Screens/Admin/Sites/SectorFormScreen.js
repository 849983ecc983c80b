import { createSector, editSector } from '@tidyround/domain/sites/sectors';
import { useTranslation } from '../../../Context/Language.js';
import { withRecord } from '../../../Controls/Screen/withRecord.js';
import { AdminForm, InUseField, NameField } from '../Controls/AdminForm.js';
import { DuplicateNameWarning } from '../Controls/DuplicateNameWarning.js';
import { LinesField, asLines } from '../Controls/LinesField.js';

const SectorForm = ({ record, route }) => {
  const { t } = useTranslation();
  const { siteId } = record ?? route.params ?? {};
  return (
    <AdminForm
      title={record?.name ?? t('admin.sectors.new')}
      create={createSector}
      edit={editSector}
      record={record}
      blank={{ siteId, name: '', tasks: '', active: true }}
      draftName={record?.id ?? `new/${siteId}`}
      {...asLines('tasks')}
    >
      <NameField />
      <DuplicateNameWarning
        entity="sectors"
        id={record?.id}
        match={{ siteId }}
      />
      <LinesField
        name="tasks"
        label={t('fieldNames.tasks')}
        placeholder={t('admin.sectors.tasksHint')}
      />
      {/* Forms start from the whole site, so that sector is always in use. */}
      {record && record.id !== siteId && <InUseField />}
    </AdminForm>
  );
};

export const SectorFormScreen = withRecord(
  'sectors',
  'fieldNames.sectorId',
  SectorForm,
);
