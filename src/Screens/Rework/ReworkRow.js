import { useNavigation } from '@react-navigation/native';
import { capitalise } from '@tidyround/domain/translations/formats';
import { useTranslation } from '../../Context/Language.js';
import { Row } from '../../Controls/Row.js';
import { joinLabels } from '../../Controls/Text.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useRecordSelector } from '../../Hooks/useRecords.js';
import { selectUserNames } from '../../Redux/selectUserNames.js';
import { InterventionStatus } from '../Interventions/Controls/InterventionStatus.js';
import { getDisplayStatus } from '../Interventions/selectors.js';

export const ReworkRow = ({ rework }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { id, date, agentIds } = rework;
  const names = useRecordSelector(selectUserNames, agentIds);
  return (
    <Row
      icon="broom"
      title={t('quality.rework')}
      subtitle={joinLabels(capitalise(format.day(date)), names)}
      status={<InterventionStatus status={getDisplayStatus(rework)} />}
      onPress={() => navigation.push('Intervention', { id })}
    />
  );
};
