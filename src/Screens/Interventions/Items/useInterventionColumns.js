import { memo } from 'react';
import { useTranslation } from '../../../Context/Language.js';
import { Text } from '../../../Controls/Text.js';
import { useWhen } from '../useWhen.js';
import {
  Marks,
  Place,
  WorkedTime,
  useInterventionRow,
} from './InterventionItem.js';

const CrewNames = ({ row }) => <Text numberOfLines={2}>{row.crewNames}</Text>;

const Cell = memo(function Cell({ id, Content }) {
  const row = useInterventionRow(id);
  return row ? <Content row={row} /> : null;
});

export const useInterventionColumns = () => {
  const { t } = useTranslation();
  return [
    {
      title: t('fieldNames.siteId'),
      flex: 2,
      render: ({ id }) => <Cell id={id} Content={Place} />,
    },
    { title: t('fieldNames.date'), flex: 1.5, render: useWhen() },
    {
      title: t('fieldNames.agentIds'),
      flex: 1.1,
      render: ({ id }) => <Cell id={id} Content={CrewNames} />,
    },
    {
      title: t('hours.worked'),
      width: 88,
      isNumeric: true,
      render: ({ id }) => <Cell id={id} Content={WorkedTime} />,
    },
    {
      title: t('fieldNames.status'),
      flex: 1.2,
      render: ({ id }) => <Cell id={id} Content={Marks} />,
    },
  ];
};
