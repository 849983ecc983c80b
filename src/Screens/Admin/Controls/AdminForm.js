import { useTranslation } from '../../../Context/Language.js';
import { Card } from '../../../Controls/Card.js';
import { FormScreen } from '../../../Controls/Forms/FormScreen.js';
import { SwitchField } from '../../../Controls/Forms/SwitchField.js';
import { TextField } from '../../../Controls/Forms/TextField.js';
import { useRecordForm } from '../../../Hooks/useRecordForm.js';

/** A screen of fields that saves one record. The other props are `useRecordForm`'s. */
export const AdminForm = ({ title, children, ...options }) => {
  const { t } = useTranslation();
  const form = useRecordForm({ savedMessage: t('admin.saved'), ...options });
  return (
    <FormScreen form={form} title={title} saveTitle={t('common.save')}>
      {children}
    </FormScreen>
  );
};

export const NameField = props => {
  const { t } = useTranslation();
  return (
    <TextField
      name="name"
      icon="format-title"
      label={t('fieldNames.name')}
      isRequired
      {...props}
    />
  );
};

export const InUseField = props => {
  const { t } = useTranslation();
  return (
    <Card>
      <SwitchField
        name="active"
        icon="archive-outline"
        title={t('fieldNames.active')}
        subtitle={t('admin.archiveHint')}
        {...props}
      />
    </Card>
  );
};
