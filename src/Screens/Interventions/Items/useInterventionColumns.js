import { useTranslation } from '../../../Context/Language.js';
import { useWhen } from '../useWhen.js';
import { CrewNames, Marks, Place, WorkedTime } from './InterventionItem.js';

export const useInterventionColumns = () => {
  const { t } = useTranslation();
  return [
    {
      title: t('fieldNames.siteId'),
      flex: 2,
      render: row => <Place intervention={row} />,
    },
    { title: t('fieldNames.date'), flex: 1.5, render: useWhen() },
    {
      title: t('fieldNames.agentIds'),
      render: row => <CrewNames intervention={row} numberOfLines={2} />,
    },
    {
      title: t('hours.worked'),
      width: 100,
      render: row => <WorkedTime intervention={row} />,
    },
    {
      title: t('fieldNames.status'),
      flex: 1.3,
      render: row => <Marks intervention={row} />,
    },
  ];
};
