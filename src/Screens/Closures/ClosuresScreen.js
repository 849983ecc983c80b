import { useToday } from '../../Context/Clock.js';
import { useTranslation } from '../../Context/Language.js';
import { Card } from '../../Controls/Card.js';
import { ListScreen } from '../../Controls/Lists/ListScreen.js';
import { useAll } from '../../Hooks/useRecords.js';
import { ClosureRow } from './ClosureRow.js';
import { listComingFirst } from './listComingFirst.js';

export const ClosuresScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const items = listComingFirst(useAll('closures'), ({ lastDay }) => lastDay, {
    today: useToday(),
    t,
  });
  return (
    <ListScreen
      title={t('admin.closures.title')}
      items={items}
      renderCard={closure => (
        <Card>
          <ClosureRow icon="lock-outline" closure={closure} />
        </Card>
      )}
      create={{
        title: t('sync.entities.closures'),
        label: t('closures.new'),
        onPress: () => navigation.navigate('ClosureForm'),
      }}
      empty={{
        icon: 'lock-outline',
        message: t('closures.none'),
        hint: t('closures.hint'),
      }}
    />
  );
};
