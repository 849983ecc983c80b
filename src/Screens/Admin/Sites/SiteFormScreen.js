import { createSite, editSite } from '@tidyround/domain/sites/sites';
import { useTranslation } from '../../../Context/Language.js';
import { TextField } from '../../../Controls/Forms/TextField.js';
import { withRecord } from '../../../Controls/Screen/withRecord.js';
import { AdminForm, InUseField, NameField } from '../Controls/AdminForm.js';
import { DuplicateNameWarning } from '../Controls/DuplicateNameWarning.js';
import { ArchiveWarning } from './ArchiveWarning.js';

const SiteForm = ({ record, navigation }) => {
  const { t } = useTranslation();
  return (
    <AdminForm
      title={record?.name ?? t('admin.sites.new')}
      create={createSite}
      edit={editSite}
      record={record}
      blank={{ name: '', clientName: '', addressText: '', active: true }}
      onSaved={
        record
          ? undefined
          : id => navigation.replace('Site', { id, tab: 'setup' })
      }
    >
      <NameField />
      <DuplicateNameWarning entity="sites" id={record?.id} />
      <TextField
        name="clientName"
        icon="briefcase-outline"
        label={t('fieldNames.clientName')}
      />
      <TextField
        name="addressText"
        icon="map-marker-outline"
        label={t('fieldNames.addressText')}
        multiline
      />
      {record && <InUseField subtitle={t('closures.archiveHint')} />}
      {record && <ArchiveWarning site={record} />}
    </AdminForm>
  );
};

export const SiteFormScreen = withRecord('sites', 'admin.sites.one', SiteForm);
