import { useNavigation } from '@react-navigation/native';
import {
  REQUEST_TYPES,
  isUnresolved,
} from '@tidyround/domain/requests/requests';
import { joinList } from '@tidyround/domain/text/joinList';
import { useSelector } from 'react-redux';
import { useTranslation } from '../../Context/Language.js';
import { CountWidget } from '../../Controls/CountWidget.js';
import { useAll } from '../../Hooks/useRecords.js';
import { selectRequestCount } from './selectors.js';

export const RequestsWidget = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unresolved = useAll('requests').filter(isUnresolved);
  const summary = REQUEST_TYPES.flatMap(type => {
    const count = unresolved.filter(request => request.type === type).length;
    return count > 0 ? [t(`requests.counts.${type}`, { count })] : [];
  });
  const badgeCount = useSelector(selectRequestCount);
  const badgeLabel =
    badgeCount > 0 &&
    badgeCount !== unresolved.length &&
    t('common.forYou', { total: badgeCount });

  return (
    <CountWidget
      icon="message-alert-outline"
      title={t('home.widgets.requests')}
      subtitle={
        [joinList(summary), badgeLabel].filter(Boolean).join('\n') ||
        t('requests.allAnswered')
      }
      count={unresolved.length}
      onPress={() => navigation.navigate('Requests')}
    />
  );
};
