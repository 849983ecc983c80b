import { findSameName } from '@tidyround/domain/imports/matching';
import { useWatch } from 'react-hook-form';
import { useTranslation } from '../../../Context/Language.js';
import { useParentForm } from '../../../Controls/Forms/Field.js';
import { FormWarning } from '../../../Controls/Forms/FormWarnings.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';

/** Warns when another record of `entity`, among those that fit `match`, has the form's `name`. */
export const DuplicateNameWarning = ({ entity, id, match }) => {
  const { t } = useTranslation();
  const name = useWatch({ control: useParentForm().control, name: 'name' });
  const duplicate = useRecordSelector(
    findSameName,
    entity,
    { id, name },
    match,
  );
  if (!duplicate) return null;
  const key = duplicate.active
    ? 'admin.duplicateName'
    : 'admin.duplicateArchivedName';
  return <FormWarning text={t(key, { name: duplicate.name })} />;
};
