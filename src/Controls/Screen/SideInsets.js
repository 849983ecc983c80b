import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../../Themes/makeStyles.js';

/** Keeps every screen clear of the camera cutout and the navigation bar in landscape. */
export const SideInsets = ({ children }) => {
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.window, { paddingLeft: left, paddingRight: right }]}>
      {children}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  window: { flex: 1, backgroundColor: colors.page },
}));
