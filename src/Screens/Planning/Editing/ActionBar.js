import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useTranslation } from '../../../Context/Language.js';
import { Button, IconButton } from '../../../Controls/Button.js';
import { Icon } from '../../../Controls/Icon.js';
import { Column, Line } from '../../../Controls/Layout.js';
import { Text, joinLabels } from '../../../Controls/Text.js';
import { useIsWide } from '../../../Hooks/useIsWide.js';
import { makeStyles } from '../../../Themes/makeStyles.js';
import { RADIUS, READABLE_WIDTH } from '../../../Themes/metrics.js';

/** A bar that floats above the foot of the screen, with BarButtons as its children. */
export const ActionBar = ({ message, warning, onClose, children }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const isWide = useIsWide();
  const buttons = (
    <Line wrap gap={0} style={!isWide && styles.phoneButtons}>
      {children}
    </Line>
  );

  // A browser reads an alert aloud by itself, and a phone does not.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(joinLabels(message, warning));
  }, [message, warning]);

  return (
    <View style={styles.anchor}>
      <View style={[styles.bar, isWide ? styles.wideBar : styles.phoneBar]}>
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
          {isWide && buttons}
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
        {!isWide && buttons}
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
  wideBar: { marginBottom: 16 },
  phoneBar: { width: '100%', maxWidth: READABLE_WIDTH },
  texts: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
  phoneButtons: { justifyContent: 'space-between' },
}));
