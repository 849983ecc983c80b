import { useTranslation } from '../../../Context/Language.js';
import { Column, Line } from '../../../Controls/Layout.js';
import { Text } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { makeStyles } from '../../../Themes/makeStyles.js';
import { RADIUS } from '../../../Themes/metrics.js';

/**
 * Lists the first `limit` lines and counts the rest. A unit is free text that
 * cannot be pluralised, so it follows the item's name rather than the quantity.
 */
export const OrderLines = ({ lines, limit = lines.length }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Column gap={6} style={styles.container}>
      {lines.slice(0, limit).map(({ itemId, name, qty, unit }) => (
        <Line key={`${itemId} ${unit}`} gap={12} style={styles.line}>
          <Column fill>
            <Text>
              {name}
              {Boolean(unit) && <Text variant="secondary"> ·&nbsp;{unit}</Text>}
            </Text>
          </Column>
          <Text variant="label">×&nbsp;{format.number(qty)}</Text>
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
  container: {
    padding: 12,
    borderRadius: RADIUS.field,
    backgroundColor: colors.page,
  },
  line: { alignItems: 'flex-start' },
}));
