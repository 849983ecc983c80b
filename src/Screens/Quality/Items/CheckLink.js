import { useNavigation } from '@react-navigation/native';
import { Row } from '../../../Controls/Row.js';
import { ScoreRing } from '../../../Controls/ScoreRing.js';
import { joinLabels } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { selectCheckNames } from '../selectors.js';

/** A row that leads to a check from a record that is linked to it. */
export const CheckLink = ({ check, title }) => {
  const navigation = useNavigation();
  const format = useFormat();
  const { site } = useRecordSelector(selectCheckNames, check);
  return (
    <Row
      leading={<ScoreRing score={check.score} size={38} />}
      title={title}
      subtitle={joinLabels(site, format.day(check.date))}
      onPress={() => navigation.push('Check', { id: check.id })}
    />
  );
};
