import {
  createCatalogueItem,
  editCatalogueItem,
} from '@tidyround/domain/orders/catalogue';
import { useTranslation } from '../../../Context/Language.js';
import { TextField } from '../../../Controls/Forms/TextField.js';
import { withRecord } from '../../../Controls/Screen/withRecord.js';
import { AdminForm, InUseField, NameField } from '../Controls/AdminForm.js';
import { DuplicateNameWarning } from '../Controls/DuplicateNameWarning.js';

const ItemForm = ({ record }) => {
  const { t } = useTranslation();
  return (
    <AdminForm
      title={record?.name ?? t('admin.catalogue.new')}
      create={createCatalogueItem}
      edit={editCatalogueItem}
      record={record}
      blank={{ name: '', unit: '', active: true }}
    >
      <NameField />
      <DuplicateNameWarning entity="catalogue-items" id={record?.id} />
      <TextField
        name="unit"
        icon="package-variant"
        label={t('fieldNames.unit')}
        hint={t('admin.catalogue.unitHint')}
        autoCapitalize="none"
      />
      {record && <InUseField />}
    </AdminForm>
  );
};

export const ItemFormScreen = withRecord(
  'catalogue-items',
  'admin.catalogue.one',
  ItemForm,
);
