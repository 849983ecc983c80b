import { OPEN_STATUSES } from '@tidyround/domain/interventions/interventions';
import { shallowEqual, useSelector } from 'react-redux';
import { useTranslation } from '../../Context/Language.js';
import { CountWidget } from '../../Controls/CountWidget.js';
import { joinLabels } from '../../Controls/Text.js';
import { useOpen } from '../../Navigation/useOpen.js';
import { selectRecords } from '../../Redux/selectors.js';

const selectCounts = state =>
  OPEN_STATUSES.map(
    status => selectRecords(state).where('interventions', { status }).length,
  );

export const InterventionsWidget = () => {
  const { t } = useTranslation();
  const open = useOpen();
  const counts = useSelector(selectCounts, shallowEqual);
  const parts = counts.map(
    (total, at) =>
      total > 0 && t(`interventions.counts.${OPEN_STATUSES[at]}`, { total }),
  );

  return (
    <CountWidget
      icon="broom"
      title={t('interventions.widget')}
      subtitle={joinLabels(...parts) || t('interventions.noneOpen')}
      count={counts.reduce((sum, count) => sum + count)}
      onPress={() => open('Interventions', { status: 'open' })}
    />
  );
};
