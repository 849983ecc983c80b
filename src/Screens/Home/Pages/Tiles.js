import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useTranslation } from '../../../Context/Language.js';
import { Card } from '../../../Controls/Card.js';
import { IconCircle } from '../../../Controls/Icon.js';
import { Line } from '../../../Controls/Layout.js';
import { Text } from '../../../Controls/Text.js';
import { useIsWide } from '../../../Hooks/useIsWide.js';
import { MenuBadge } from '../../../Navigation/MenuBadge.js';
import { usePins } from '../../../Navigation/usePins.js';

const PERMANENT_TILES = ['Orders', 'Requests'];

const LETTER_WIDTH = 8.4;

const Tile = ({ name, icon, title }) => {
  const navigation = useNavigation();
  const isWide = useIsWide();
  const { width, fontScale } = useWindowDimensions();
  // Three to a row, unless that would break a word.
  const letters = Math.max(...title.split(' ').map(word => word.length));
  const basis = Math.max(width * 0.28, letters * LETTER_WIDTH * fontScale);
  return (
    <Line style={isWide ? styles.wideSlot : { flexGrow: 1, flexBasis: basis }}>
      <Card
        onPress={() => navigation.navigate(name)}
        style={isWide ? styles.wideTile : styles.tile}
      >
        <IconCircle icon={icon} />
        <Text variant={isWide ? 'label' : 'caption'} tone="text" center>
          {title}
        </Text>
      </Card>
      <MenuBadge name={name} style={isWide ? styles.wideBadge : styles.badge} />
    </Line>
  );
};

export const Tiles = () => {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const shown = usePins().items.filter(
    ({ name, isPinned }) => isPinned || PERMANENT_TILES.includes(name),
  );

  return (
    <Line
      wrap
      role="group"
      aria-label={t('home.shortcuts')}
      gap={isWide ? 16 : 8}
      style={styles.tiles}
    >
      <Tile name="ReportForm" icon="camera-outline" title={t('reports.new')} />
      {shown.map(({ name, icon }) => (
        <Tile key={name} name={name} icon={icon} title={t(`menu.${name}`)} />
      ))}
    </Line>
  );
};

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  wideSlot: { flexGrow: 1, flexBasis: 210 },
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 2,
    paddingVertical: 12,
  },
  wideTile: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  badge: { top: 4, end: 4 },
  wideBadge: { end: 14 },
});
