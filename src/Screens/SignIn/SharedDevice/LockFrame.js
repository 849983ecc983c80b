import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PlainFrame } from '../Controls/PlainFrame.js';

/** A PlainFrame around a `banner` and a scrolling column as wide as a PIN pad. */
export const LockFrame = ({ banner, scrollProps, children, ...header }) => {
  const { bottom } = useSafeAreaInsets();
  return (
    <PlainFrame {...header}>
      {banner}
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: bottom + 12 }]}
        {...scrollProps}
      >
        {children}
      </ScrollView>
    </PlainFrame>
  );
};

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    padding: 12,
    gap: 12,
  },
});
