import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../../Context/Language.js';
import { Card } from '../../../Controls/Card.js';
import { Row } from '../../../Controls/Row.js';

export const MentionsLink = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <Row
        icon="text-search"
        title={t('mentions.title')}
        subtitle={t('mentions.summary')}
        onPress={() => navigation.navigate('Mentions')}
      />
    </Card>
  );
};
