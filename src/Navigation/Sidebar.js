import { makeStyles } from '@rneui/themed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar } from '../Controls/Avatar.js';
import { Icon } from '../Controls/Icon.js';
import { Divider, Line } from '../Controls/Layout.js';
import { Logo } from '../Controls/Logo.js';
import { Row } from '../Controls/Row.js';
import { Text, dotted } from '../Controls/Text.js';
import { Touchable } from '../Controls/Touchable.js';
import { useIsWide } from '../Hooks/useIsWide.js';
import { useMe, useRecord } from '../Hooks/useRecords.js';
import { SignOutSheet } from '../Screens/SignIn/SignOutSheet.js';
import { MORE, TABS, openTo } from './menu.js';
import { useOpen } from './useOpen.js';

const Item = ({ icon, title, isCurrent, onPress }) => {
  const styles = useStyles();
  const tone = isCurrent ? 'brand' : 'text';
  return (
    <Touchable
      onPress={onPress}
      style={[styles.item, isCurrent && styles.current]}
    >
      <Icon name={icon} tone={tone} />
      <Text variant={isCurrent ? 'label' : 'body'} tone={tone}>
        {title}
      </Text>
    </Touchable>
  );
};

const Me = ({ size }) => {
  const { t } = useTranslation();
  const { displayName, role, teamId } = useMe();
  const team = useRecord('teams', teamId);
  return (
    <Row
      leading={<Avatar name={displayName} size={size} />}
      title={displayName}
      subtitle={dotted(t(`roles.${role}`), team?.name)}
    />
  );
};

export const Sidebar = ({ navigation, current }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const isWide = useIsWide();
  const open = useOpen();
  const items = openTo(useMe(), isWide ? [...TABS, ...MORE] : MORE);
  const [isLeaving, setIsLeaving] = useState(false);

  const go = name => {
    open(name);
    navigation.closeDrawer();
  };

  return (
    <View
      role="navigation"
      style={[
        styles.sidebar,
        { paddingTop: top + 16, paddingBottom: bottom + 12 },
      ]}
    >
      {isWide ? (
        <Line gap={10} style={styles.brand}>
          <Logo size={34} />
          <Text variant="heading" tone="brand">
            Tidyround
          </Text>
        </Line>
      ) : (
        <Me size={56} />
      )}
      <ScrollView>
        {items.map(({ name, icon }) => (
          <Item
            key={name}
            icon={icon}
            title={t(`menu.${name}`)}
            isCurrent={isWide && name === current}
            onPress={() => go(name)}
          />
        ))}
      </ScrollView>
      <Divider />
      <Item
        icon="logout"
        title={t('signIn.signOut')}
        onPress={() => setIsLeaving(true)}
      />
      {isWide && <Me size={38} />}
      {isLeaving && <SignOutSheet onClose={() => setIsLeaving(false)} />}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  sidebar: { flex: 1, gap: 8, paddingHorizontal: 12 },
  brand: { paddingHorizontal: 10, paddingBottom: 8 },
  item: {
    minHeight: 46,
    paddingHorizontal: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    borderRadius: 8,
  },
  current: { backgroundColor: colors.brandTint },
}));
