import { useNavigation } from '@react-navigation/native';
import { capitalise } from '@tidyround/domain/translations/formats';
import { useTranslation } from '../../../Context/Language.js';
import { Card } from '../../../Controls/Card.js';
import { Row } from '../../../Controls/Row.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useRecord } from '../../../Hooks/useRecords.js';
import { CheckRing } from '../../Quality/Controls/CheckMarks.js';

/** The quality check that this work puts right, for those who may read it. */
export const LinkedCheck = ({ id }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const check = useRecord('quality-checks', id);
  if (!check) return null;
  return (
    <Card>
      <Row
        leading={<CheckRing check={check} size={44} />}
        title={t('interventions.rework')}
        subtitle={capitalise(format.day(check.date))}
        onPress={() => navigation.navigate('Check', { id })}
      />
    </Card>
  );
};
