import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useServices } from '../../Context/Engine.js';
import { useTranslation } from '../../Context/Language.js';
import { Line } from '../../Controls/Layout.js';
import { Logo } from '../../Controls/Logo.js';
import { Text } from '../../Controls/Text.js';
import { useMe } from '../../Hooks/useRecords.js';
import { TARGET } from '../../Themes/metrics.js';
import { DESK_GROUPS, openTo } from '../menu.js';
import { getCurrentSection, openSection } from '../sections.js';
import { Identity } from './Identity.js';
import { SidebarGroups } from './SidebarGroups.js';
import { SidebarItem } from './SidebarItem.js';

// The logo, the dividers, Identity and the padding.
const RESERVED_HEIGHT = 168;
const MIN_MOUSE_TARGET = 30;

/** With a mouse, items shrink until all `itemCount` fit. On a touch screen they scroll. */
const useItemHeight = itemCount => {
  const { hasFinePointer } = useServices();
  const { height } = useWindowDimensions();
  if (!hasFinePointer) return TARGET;
  const fittingHeight = Math.floor((height - RESERVED_HEIGHT) / itemCount);
  return Math.min(TARGET, Math.max(MIN_MOUSE_TARGET, fittingHeight));
};

export const DeskSidebar = ({ state, navigation }) => {
  const { t } = useTranslation();
  const me = useMe();
  const current = getCurrentSection(state);
  const groups = DESK_GROUPS.map(group => openTo(me, group));
  const itemHeight = useItemHeight(groups.flat().length);

  return (
    <>
      <Line gap={10} style={styles.brand}>
        <Logo size={34} />
        <Text variant="heading" tone="brand">
          Tidyround
        </Text>
      </Line>
      <ScrollView>
        <SidebarGroups
          groups={groups}
          renderItem={({ name, icon }) => (
            <SidebarItem
              key={name}
              name={name}
              icon={icon}
              title={t(`menu.${name}`)}
              minHeight={itemHeight}
              isCurrent={name === current}
              onPress={() => navigation.dispatch(openSection(name))}
            />
          )}
        />
      </ScrollView>
      <Identity size={38} />
    </>
  );
};

const styles = StyleSheet.create({
  brand: { paddingHorizontal: 10, paddingBottom: 12 },
});
