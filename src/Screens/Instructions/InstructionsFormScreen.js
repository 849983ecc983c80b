import {
  INSTRUCTIONS_LENGTH,
  INSTRUCTIONS_PHOTO_LIMIT,
  createSiteInstructions,
  editSiteInstructions,
} from '@tidyround/domain/planning/siteInstructions';
import { useTranslation } from '../../Context/Language.js';
import { TextField } from '../../Controls/Forms/TextField.js';
import { PhotoField } from '../../Controls/Photos/PhotoField.js';
import { withRecord } from '../../Controls/Screen/withRecord.js';
import { useRecord } from '../../Hooks/useRecords.js';
import { AdminForm } from '../Admin/Controls/AdminForm.js';
import { TranslationsField } from './TranslationsField.js';

const dropBlankTranslations = values => ({
  ...values,
  translations: values.translations.filter(({ text }) => text.trim()),
});

const InstructionsForm = ({ record: site }) => {
  const { t } = useTranslation();
  return (
    <AdminForm
      title={site.name}
      create={createSiteInstructions}
      edit={editSiteInstructions}
      record={useRecord('site-instructions', site.id)}
      blank={{ siteId: site.id, text: '', photoIds: [], translations: [] }}
      toFields={dropBlankTranslations}
      draftName={site.id}
    >
      <TextField
        name="text"
        icon="key-outline"
        label={t('planning.instructions')}
        hint={t('admin.sites.instructionsHint')}
        limit={INSTRUCTIONS_LENGTH}
        multiline
      />
      <PhotoField maxCount={INSTRUCTIONS_PHOTO_LIMIT} />
      <TranslationsField />
    </AdminForm>
  );
};

export const InstructionsFormScreen = withRecord(
  'sites',
  'planning.instructions',
  InstructionsForm,
);
