import { ABSENCE_KINDS } from '@tidyround/domain/requests/absences';
import { useTranslation } from '../../../Context/Language.js';
import { ChoiceField } from '../../../Controls/Forms/ChoiceField.js';

export const AbsenceKindField = () => {
  const { t } = useTranslation();
  return (
    <ChoiceField
      name="absenceKind"
      label={t('fieldNames.absenceKind')}
      options={ABSENCE_KINDS.map(value => ({
        value,
        title: t(`requests.absenceKinds.${value}`),
      }))}
      isGrid
    />
  );
};
