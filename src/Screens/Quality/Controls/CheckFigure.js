import { useNavigation } from '@react-navigation/native';
import { bandOf } from '@tidyround/domain/quality/score';
import { capitalise } from '@tidyround/domain/translations/formats';
import { useTranslation } from '../../../Context/Language.js';
import { FigureTile } from '../../../Controls/RecordPage/FigureTile.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { NO_FIGURE } from '../../Insights/wording.js';

/** The tile of a page's latest `check`, if any. `detail` replaces its date. */
export const CheckFigure = ({ check, detail }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const label = t('pages.lastCheck');
  if (!check) {
    return (
      <FigureTile
        label={label}
        value={NO_FIGURE}
        detail={detail ?? t('pages.noChecks')}
      />
    );
  }
  return (
    <FigureTile
      label={label}
      value={check.score}
      tone={bandOf(check.score)}
      detail={detail ?? capitalise(format.day(check.date))}
      onPress={() => navigation.navigate('Check', { id: check.id })}
    />
  );
};
