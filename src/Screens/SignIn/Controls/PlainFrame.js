import { StatusBar, View } from 'react-native';
import { Header } from '../../../Controls/Screen/Header.js';
import { makeStyles } from '../../../Themes/makeStyles.js';

/** A Frame for a screen outside the navigator. It takes a Header's props. */
export const PlainFrame = ({ children, ...header }) => {
  const styles = useStyles();
  return (
    <View role="main" style={styles.page}>
      <StatusBar barStyle="light-content" />
      <Header hidesStatus {...header} />
      {children}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
}));
