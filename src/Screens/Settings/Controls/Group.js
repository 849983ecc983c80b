import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../Controls/Card.js';
import { Column, Divider } from '../../../Controls/Layout.js';
import { Caption, Text } from '../../../Controls/Text.js';

/** Rows in one card with lines between them, under a `title` and above a `hint`. */
export const Group = ({ title, hint, children }) => (
  <Column gap={8} style={styles.group}>
    {title && <Caption>{title}</Caption>}
    <Card style={styles.card}>
      {Children.toArray(children).map((row, at) => (
        <Fragment key={row.key}>
          {at > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
    {hint && <Text variant="secondary">{hint}</Text>}
  </Column>
);

const styles = StyleSheet.create({
  group: { paddingBottom: 6 },
  card: { gap: 6, paddingVertical: 8 },
});
