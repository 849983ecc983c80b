import { LANGUAGE_NAMES } from '@tidyround/domain/translations/languages';
import { useTranslation } from '../../../Context/Language.js';
import { PickerSheet } from '../../../Controls/Sheets/PickerSheet.js';

const OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, title]) => ({
  value,
  title,
}));

export const LanguageSheet = props => {
  const { t, i18n } = useTranslation();
  return (
    <PickerSheet
      title={t('common.language')}
      options={OPTIONS}
      value={i18n.language}
      {...props}
    />
  );
};
