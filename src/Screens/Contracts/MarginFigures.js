import { useNavigation } from '@react-navigation/native';
import { isManager } from '@tidyround/domain/people/roles';
import { getLastMonth, getMonthPeriod } from '@tidyround/domain/time/months';
import {
  formatMinutes,
  formatSignedMinutes,
} from '@tidyround/domain/translations/formats';
import { useToday } from '../../Context/Clock.js';
import { useTranslation } from '../../Context/Language.js';
import { FigureTile } from '../../Controls/RecordPage/FigureTile.js';
import { useMe } from '../../Hooks/useRecords.js';
import { NO_FIGURE, wordPercent } from '../Insights/wording.js';
import { useMonthName } from '../Payroll/useMonthName.js';
import { getMarginPercent, getMarginTone } from './marginRating.js';
import { useMargins } from './useMargins.js';
import { useMoney } from './useMoney.js';

const Tiles = ({ siteId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatMoney = useMoney();
  const month = getLastMonth(useToday());
  const monthName = useMonthName()(month);
  const { data, error } = useMargins(month, siteId);
  const label = t('contracts.margin');

  if (!data) {
    const detail = t(error ? 'common.couldNotLoad' : 'common.loading');
    return <FigureTile label={label} value={NO_FIGURE} detail={detail} />;
  }
  const [margin] = data.items;
  if (!margin) {
    return (
      <FigureTile
        label={label}
        value={NO_FIGURE}
        detail={t('contracts.noTermsIn', { month: monthName })}
        onPress={() => navigation.setParams({ tab: 'setup' })}
      />
    );
  }

  const { workedMin, soldMin } = margin;
  return (
    <>
      <FigureTile
        label={t('contracts.workedAgainstSold')}
        value={formatSignedMinutes(workedMin - soldMin, t)}
        tone={workedMin > soldMin ? 'warning' : undefined}
        detail={t('insights.outOf', {
          part: formatMinutes(workedMin, t),
          whole: formatMinutes(soldMin, t),
        })}
        onPress={() =>
          navigation.navigate('Hours', {
            ...getMonthPeriod(month),
            siteId,
            view: 'visits',
          })
        }
      />
      <FigureTile
        label={label}
        value={wordPercent(getMarginPercent(margin), t)}
        tone={getMarginTone(margin)}
        detail={t('contracts.marginAgainstSold', {
          margin: formatMoney(margin.marginCents),
          sold: formatMoney(margin.soldMarginCents),
        })}
        onPress={() => navigation.navigate('Margins', { month })}
      />
    </>
  );
};

/** Last month's hours against those sold, and its margin. Renders nothing but for a manager. */
export const MarginFigures = ({ site }) =>
  isManager(useMe()) && <Tiles siteId={site.id} />;
