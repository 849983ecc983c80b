import { useTranslation } from '../../../Context/Language.js';
import { useField } from '../../../Controls/Forms/Field.js';
import { PickerField } from '../../../Controls/Forms/PickerField.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useMe, useRecordSelector } from '../../../Hooks/useRecords.js';
import { selectInterventionOptions } from '../selectors.js';

export const InterventionField = () => {
  const { t } = useTranslation();
  const options = useRecordSelector(selectInterventionOptions, {
    linkedId: useField('interventionId').value,
    userId: useMe().id,
    format: useFormat(),
    t,
  });
  return (
    <PickerField
      name="interventionId"
      icon="link-variant"
      label={t('fieldNames.interventionId')}
      options={options}
    />
  );
};
