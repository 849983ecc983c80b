import { useNavigation } from '@react-navigation/native';
import { useToday } from '../../../Context/Clock.js';
import { useTranslation } from '../../../Context/Language.js';
import { SegmentedControl } from '../../../Controls/SegmentedControl.js';
import { useMe, useRecordSelector } from '../../../Hooks/useRecords.js';
import { selectDueSiteCount } from './selectors.js';

/** Switches the Quality tab between its checks and the sites that are due. */
export const QualityViews = ({ value }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dueCount = useRecordSelector(selectDueSiteCount, useMe(), useToday());
  return (
    <SegmentedControl
      label={t('menu.Quality')}
      options={[
        { value: 'checks', label: t('inspections.checks') },
        { value: 'due', label: t('inspections.due', { number: dueCount }) },
      ]}
      value={value}
      onChange={view => navigation.setParams({ view })}
    />
  );
};
