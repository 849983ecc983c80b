import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsWide } from '../../Hooks/useIsWide.js';
import { Button } from '../Button.js';
import { Line } from '../Layout.js';
import { Screen } from '../Screen/Screen.js';
import { SegmentedControl } from '../SegmentedControl.js';

/**
 * The page of a site or a person. `identity` says which, `actions` are PageActions,
 * and `mainAction` holds a Button's props. `tabs` are `{ value, label }`, and
 * selecting one sets the route's `tab` parameter.
 */
export const RecordPage = ({
  identity,
  actions,
  mainAction,
  tabs,
  tab,
  children,
  ...screenProps
}) => {
  const navigation = useNavigation();
  const isWide = useIsWide();
  return (
    <Screen
      isFullWidth
      footer={!isWide && mainAction && <Button fill {...mainAction} />}
      {...screenProps}
    >
      <Line wrap gap={10}>
        <View style={styles.identity}>{identity}</View>
        {isWide && (
          <Line wrap style={styles.wideActions}>
            {actions}
            {mainAction && <Button small {...mainAction} />}
          </Line>
        )}
      </Line>
      {!isWide && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.fullBleed}
          contentContainerStyle={styles.actions}
        >
          {actions}
        </ScrollView>
      )}
      <SegmentedControl
        label={screenProps.title}
        options={tabs}
        value={tab}
        onChange={value => navigation.setParams({ tab: value })}
        style={isWide && [styles.wideTabs, { minWidth: tabs.length * 100 }]}
      />
      {children}
    </Screen>
  );
};

const styles = StyleSheet.create({
  identity: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
  fullBleed: { marginHorizontal: -12 },
  actions: { flexGrow: 1, gap: 6, paddingHorizontal: 12 },
  wideActions: { flexShrink: 1 },
  wideTabs: { alignSelf: 'flex-start' },
});
