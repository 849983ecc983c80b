import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from '../../Context/Language.js';
import { IconButton } from '../../Controls/Button.js';
import { Divider, Line } from '../../Controls/Layout.js';
import { Logo } from '../../Controls/Logo.js';
import { Caption, Text } from '../../Controls/Text.js';
import { RELEASE } from '../../release.js';
import { SignOutSheet } from '../../Screens/SignIn/SignOutSheet.js';
import { RADIUS } from '../../Themes/metrics.js';
import { PHONE_GROUPS } from '../menu.js';
import { useOpen } from '../useOpen.js';
import { usePins } from '../usePins.js';
import { Identity } from './Identity.js';
import { SidebarGroups } from './SidebarGroups.js';
import { SidebarItem } from './SidebarItem.js';

export const PhoneSidebar = ({ navigation }) => {
  const { t } = useTranslation();
  const open = useOpen();
  const { items, pinned, toggle } = usePins();
  const [isLeaving, setIsLeaving] = useState(false);
  const unpinnedGroups = PHONE_GROUPS.map(group =>
    items.filter(
      item => !item.isPinned && group.some(({ name }) => name === item.name),
    ),
  );

  // In two steps, or a browser would record only the closing, and Back would leave the app.
  const go = name => {
    navigation.closeDrawer();
    setTimeout(() => open(name));
  };

  const renderItem = ({ name, icon, isPinned }) => {
    const title = t(`menu.${name}`);
    return (
      <SidebarItem
        key={name}
        name={name}
        icon={icon}
        title={title}
        onPress={() => go(name)}
        action={
          <IconButton
            icon={isPinned ? 'pin' : 'pin-outline'}
            size={20}
            tone={isPinned ? 'brand' : 'muted'}
            label={t(isPinned ? 'home.unpin' : 'home.pin', { title })}
            onPress={() => toggle(name)}
          />
        }
      />
    );
  };

  return (
    <>
      <View style={styles.identity}>
        <Identity size={64} style={styles.avatar} />
      </View>
      <Divider />
      <ScrollView>
        {pinned.length > 0 && (
          <View role="group" aria-label={t('home.pinned')} style={styles.pins}>
            <View style={styles.caption}>
              <Caption>{t('home.pinned')}</Caption>
            </View>
            <View>{pinned.map(renderItem)}</View>
            <Divider />
          </View>
        )}
        <SidebarGroups groups={unpinnedGroups} renderItem={renderItem} />
      </ScrollView>
      <Divider />
      <SidebarItem
        icon="logout"
        title={t('signIn.signOut')}
        onPress={() => setIsLeaving(true)}
      />
      <Line gap={14} style={styles.release}>
        <Logo size={22} />
        <Text variant="secondary">{RELEASE}</Text>
      </Line>
      {isLeaving && <SignOutSheet onClose={() => setIsLeaving(false)} />}
    </>
  );
};

const styles = StyleSheet.create({
  identity: { paddingStart: 12, paddingTop: 8, paddingBottom: 16 },
  avatar: { marginEnd: 4, borderRadius: RADIUS.sheet },
  pins: { gap: 4, paddingBottom: 4 },
  caption: { paddingStart: 12, paddingTop: 12 },
  release: { paddingHorizontal: 12, paddingVertical: 4 },
});
