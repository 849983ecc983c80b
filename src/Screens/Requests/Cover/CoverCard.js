import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../../Context/Language.js';
import { Card } from '../../../Controls/Card.js';
import { Row } from '../../../Controls/Row.js';
import { useAbsentees } from './useAbsentees.js';

export const CoverCard = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { absentees, unassignedVisits } = useAbsentees();
  const count =
    absentees.flatMap(({ toCover }) => toCover).length +
    unassignedVisits.length;
  return (
    <Card>
      <Row
        icon="account-switch-outline"
        tone={count > 0 ? 'warning' : 'brand'}
        title={t('cover.title')}
        subtitle={count > 0 ? t('cover.count', { count }) : t('cover.nothing')}
        subtitleTone={count > 0 ? 'warning' : 'muted'}
        onPress={() => navigation.navigate('Cover')}
      />
    </Card>
  );
};
