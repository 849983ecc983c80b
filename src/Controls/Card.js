import { View } from 'react-native';
import { makeStyles } from '../Themes/makeStyles.js';
import { RADIUS } from '../Themes/metrics.js';
import { IconCircle } from './Icon.js';
import { Column, Line } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** With `onPress` the whole card is one button, so it must hold no other. */
export const Card = ({ isWidget, style, ...props }) => {
  const styles = useStyles();
  const Frame = props.onPress ? Touchable : View;
  return (
    <Frame style={[styles.card, isWidget && styles.widget, style]} {...props} />
  );
};

/** A card under an icon and a title. `aside` is a short text or an element. */
export const Section = ({ icon, title, aside, children, ...props }) => (
  <Card {...props}>
    <Line gap={10}>
      <IconCircle icon={icon} size={28} />
      <Column fill>
        <Text variant="label">{title}</Text>
      </Column>
      {typeof aside === 'string' ? (
        <Text variant="secondary">{aside}</Text>
      ) : (
        aside
      )}
    </Line>
    {children}
  </Card>
);

const useStyles = makeStyles(({ colors }) => ({
  card: {
    padding: 14,
    gap: 10,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  widget: { borderRadius: RADIUS.widget },
}));
