import {
  INSTRUCTIONS_LENGTH,
  createSiteInstructions,
  editSiteInstructions,
} from '@tidyround/domain/planning/siteInstructions';
import { useTranslation } from '../../../Context/Language.js';
import { TextField } from '../../../Controls/Forms/TextField.js';
import { withRecord } from '../../../Controls/Screen/withRecord.js';
import { useRecord } from '../../../Hooks/useRecords.js';
import { AdminForm } from '../Controls/AdminForm.js';

const InstructionsForm = ({ record: site }) => {
  const { t } = useTranslation();
  return (
    <AdminForm
      title={site.name}
      create={createSiteInstructions}
      edit={editSiteInstructions}
      record={useRecord('site-instructions', site.id)}
      blank={{ siteId: site.id, text: '' }}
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
    </AdminForm>
  );
};

export const InstructionsFormScreen = withRecord(
  'sites',
  'planning.instructions',
  InstructionsForm,
);
