import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { Column, Line } from '../../../Controls/Layout.js';
import { Text } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { RADIUS } from '../../../Themes/metrics.js';

/** Items with their quantities, on a grey ground. Those past `limit` are only counted. */
export const OrderLines = ({ lines, limit = lines.length }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Column gap={6} style={styles.ground}>
      {lines.slice(0, limit).map(({ itemId, name, qty, unit }) => (
        <Line key={`${itemId} ${unit}`} gap={12} style={styles.line}>
          <Column fill>
            <Text>{name}</Text>
          </Column>
          <Text variant="label" style={styles.quantity}>
            {[format.number(qty), unit].filter(Boolean).join(' × ')}
          </Text>
        </Line>
      ))}
      {lines.length > limit && (
        <Text variant="secondary">
          {t('orders.moreItems', { count: lines.length - limit })}
        </Text>
      )}
    </Column>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  ground: {
    padding: 12,
    borderRadius: RADIUS.field,
    backgroundColor: colors.page,
  },
  line: { alignItems: 'flex-start' },
  quantity: { maxWidth: '50%' },
}));
