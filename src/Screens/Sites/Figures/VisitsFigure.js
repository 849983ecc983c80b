import { useNavigation } from '@react-navigation/native';
import { percentDone } from '@tidyround/domain/insights/tally';
import { monthOf, shiftPeriod } from '@tidyround/domain/time/period';
import { useToday } from '../../../Context/Clock.js';
import { useTranslation } from '../../../Context/Language.js';
import { FigureTile } from '../../../Controls/RecordPage/FigureTile.js';
import { joinLabels } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useClientReport } from '../../ClientReports/useClientReport.js';
import { NO_FIGURE, wordPercent } from '../../Insights/wording.js';

/** The share of last month's visits that were done. */
export const VisitsFigure = ({ site }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const month = shiftPeriod(monthOf(useToday()), -1);
  const { data, error } = useClientReport(site.id, month);
  const label = t('pages.visitsIn', {
    month: format.date(month.from, 'monthName'),
  });
  if (!data) {
    return (
      <FigureTile
        label={label}
        value={NO_FIGURE}
        detail={t(error ? 'common.couldNotLoad' : 'common.loading')}
      />
    );
  }

  const { done, missed, scanned } = data.totals;
  return (
    <FigureTile
      label={label}
      value={wordPercent(percentDone(data.totals), t)}
      detail={joinLabels(
        t('insights.outOf', { part: done, whole: done + missed }),
        scanned > 0 && t('clientReports.scannedCount', { count: scanned }),
      )}
      onPress={() =>
        navigation.setParams({ ...month, tab: 'history', show: 'visits' })
      }
    />
  );
};
