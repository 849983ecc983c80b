import { StyleSheet } from 'react-native';
import { useIsWide } from '../../Hooks/useIsWide.js';
import { Button } from '../Button.js';
import { Card } from '../Card.js';
import { Icon } from '../Icon.js';
import { Text } from '../Text.js';

/** A secondary action of a RecordPage: a button at a desk, and one of a row of tiles on a phone. */
export const PageAction = ({ icon, title, ...pressProps }) =>
  useIsWide() ? (
    <Button small kind="outline" icon={icon} title={title} {...pressProps} />
  ) : (
    <Card style={styles.tile} {...pressProps}>
      <Icon name={icon} tone="brand" />
      <Text variant="small" tone="brand" center>
        {title}
      </Text>
    </Card>
  );

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: 52,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 6,
    paddingVertical: 7,
  },
});
