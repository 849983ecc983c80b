import { useState } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../Context/Language.js';
import { Button, IconButton } from '../../../Controls/Button.js';
import { Icon } from '../../../Controls/Icon.js';
import { Column, Line } from '../../../Controls/Layout.js';
import { Text, joinLabels } from '../../../Controls/Text.js';
import { useIsWide } from '../../../Hooks/useIsWide.js';
import { useScreenReaderMessage } from '../../../Hooks/useScreenReaderMessage.js';
import { makeStyles } from '../../../Themes/makeStyles.js';
import { RADIUS, READABLE_WIDTH } from '../../../Themes/metrics.js';

// In less width, the buttons go under the message.
const MIN_SINGLE_ROW_WIDTH = 640;

/** A bar that floats above the foot of the screen, with BarButtons as its children. */
export const ActionBar = ({ message, warning, onClose, children }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const [width, setWidth] = useState(Infinity);
  const isSingleRow = useIsWide() && width >= MIN_SINGLE_ROW_WIDTH;
  const buttons = (
    <Line wrap gap={0} style={!isSingleRow && styles.stackedButtons}>
      {children}
    </Line>
  );

  useScreenReaderMessage(joinLabels(message, warning));

  return (
    <View
      style={styles.anchor}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View
        style={[
          styles.bar,
          isSingleRow ? styles.singleRowBar : styles.stackedBar,
        ]}
      >
        <Line gap={4}>
          <Column role="alert" gap={2} style={styles.texts}>
            <Text tone="card">{message}</Text>
            {Boolean(warning) && (
              <Line gap={6}>
                <Icon name="alert" size={16} tone="warningTint" />
                <Text variant="caption" tone="warningTint">
                  {warning}
                </Text>
              </Line>
            )}
          </Column>
          {isSingleRow && buttons}
          {onClose && (
            <IconButton
              icon="close"
              size={20}
              tone="card"
              label={t('board.dismiss')}
              onPress={onClose}
            />
          )}
        </Line>
        {!isSingleRow && buttons}
      </View>
    </View>
  );
};

export const BarButton = props => (
  <Button small kind="plain" tone="inverseBrand" {...props} />
);

const useStyles = makeStyles(({ colors }) => ({
  anchor: {
    position: 'absolute',
    start: 12,
    end: 12,
    bottom: 12,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    maxWidth: '100%',
    paddingHorizontal: 4,
    borderRadius: RADIUS.card,
    backgroundColor: colors.text,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
  singleRowBar: { marginBottom: 16 },
  stackedBar: { width: '100%', maxWidth: READABLE_WIDTH },
  texts: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
  stackedButtons: { justifyContent: 'space-between' },
}));
