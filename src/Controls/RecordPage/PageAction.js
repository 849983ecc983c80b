import { StyleSheet } from 'react-native';
import { Button } from '../Button.js';

/** A secondary button of a RecordPage. On a phone, the actions share their row's width. */
export const PageAction = props => (
  <Button small kind="outline" style={styles.action} {...props} />
);

const styles = StyleSheet.create({ action: { flexGrow: 1, maxWidth: '100%' } });
