import { useWatch } from 'react-hook-form';
import { useTranslation } from '../../../Context/Language.js';
import { useParentForm } from '../../../Controls/Forms/Field.js';
import { SheetField } from '../../../Controls/Forms/PickerField.js';
import { PickerSheet } from '../../../Controls/Sheets/PickerSheet.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useMe, useRecordSelector } from '../../../Hooks/useRecords.js';
import {
  selectInterventionLabel,
  selectInterventionOptions,
} from '../selectors.js';

const InterventionSheet = sheetProps => {
  const { t } = useTranslation();
  const options = useRecordSelector(selectInterventionOptions, {
    linkedId: sheetProps.value,
    userId: useMe().id,
    format: useFormat(),
    t,
  });
  return <PickerSheet {...sheetProps} options={options} />;
};

export const InterventionField = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const { control } = useParentForm();
  const linkedId = useWatch({ control, name: 'interventionId' });
  const { title } = useRecordSelector(selectInterventionLabel, linkedId, {
    format,
    t,
  });
  return (
    <SheetField
      name="interventionId"
      icon="link-variant"
      label={t('fieldNames.interventionId')}
      text={title}
      renderSheet={sheetProps => <InterventionSheet {...sheetProps} />}
    />
  );
};
