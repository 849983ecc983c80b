import { OPEN_STATUSES } from '@tidyround/domain/interventions/interventions';
import { useTranslation } from '../../Context/Language.js';
import { CountWidget } from '../../Controls/CountWidget.js';
import { joinLabels } from '../../Controls/Text.js';
import { useRecordSelector } from '../../Hooks/useRecords.js';
import { useOpen } from '../../Navigation/useOpen.js';
import { selectOpenCounts } from './selectors.js';

export const InterventionsWidget = () => {
  const { t } = useTranslation();
  const open = useOpen();
  const counts = useRecordSelector(selectOpenCounts);
  const parts = counts.map(
    (total, index) =>
      total > 0 && t(`interventions.counts.${OPEN_STATUSES[index]}`, { total }),
  );

  return (
    <CountWidget
      icon="broom"
      title={t('home.widgets.interventions')}
      subtitle={joinLabels(...parts) || t('interventions.noneOpen')}
      count={counts.reduce((sum, count) => sum + count)}
      onPress={() => open('Interventions', { status: 'open' })}
    />
  );
};
