import { useNavigation } from '@react-navigation/native';
import { sumEntries } from '@tidyround/domain/hours/totals';
import { formatMinutes } from '@tidyround/domain/translations/formats';
import { useTranslation } from '../../../Context/Language.js';
import { FigureTile } from '../../../Controls/RecordPage/FigureTile.js';
import { useHours } from '../../Hours/useHours.js';
import { NO_FIGURE } from '../../Insights/wording.js';

/** The hours that `user` worked in `period`. It shows no total rather than a partial one. */
export const HoursFigure = ({ user, label, period }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = { ...period, userId: user.id };
  const { entries, gap } = useHours(query);
  if (!entries || gap) {
    return (
      <FigureTile
        label={label}
        value={NO_FIGURE}
        detail={t(gap ? 'common.couldNotLoad' : 'common.loading')}
      />
    );
  }

  const { workedMin, plannedMin } = sumEntries(entries);
  return (
    <FigureTile
      label={label}
      value={formatMinutes(workedMin, t)}
      detail={t('pages.workedOf', { time: formatMinutes(plannedMin, t) })}
      onPress={() => navigation.navigate('Hours', query)}
    />
  );
};
