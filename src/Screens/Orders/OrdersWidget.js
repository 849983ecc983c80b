import { useNavigation } from '@react-navigation/native';
import { newestFirst } from '@tidyround/domain/text/sorting';
import { useSelector } from 'react-redux';
import { useTranslation } from '../../Context/Language.js';
import { CountWidget } from '../../Controls/CountWidget.js';
import { joinLabels } from '../../Controls/Text.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useWhere } from '../../Hooks/useRecords.js';
import { selectOrderCount } from './selectors.js';

export const OrdersWidget = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const pending = useWhere('orders', { status: 'pending' });
  const approved = useWhere('orders', { status: 'approved' }).length;
  const oldest = newestFirst(pending).at(-1);
  const badgeCount = useSelector(selectOrderCount);
  const summary = joinLabels(
    badgeCount > 0 &&
      badgeCount !== pending.length &&
      t('common.forYou', { total: badgeCount }),
    oldest &&
      t('orders.oldestFrom', {
        day: format.day(format.dateOf(oldest.createdAt)),
      }),
    approved > 0 && t('orders.toDeliver', { total: approved }),
  );

  return (
    <CountWidget
      icon="package-variant-closed"
      title={t('home.widgets.orders')}
      subtitle={summary || t('orders.nothingWaits')}
      count={pending.length}
      onPress={() => navigation.navigate('Orders')}
    />
  );
};
