import { useContext } from 'react';
import { Animated, View } from 'react-native';
import { Text } from '../../../Controls/Text.js';
import { makeStyles } from '../../../Themes/makeStyles.js';
import { BoardContext } from './BoardContext.js';
import { useBlockStyles } from './useBlockStyles.js';

/** The copy of `visit` that follows the pointer. `offset` is from the top centre of its parent. */
export const DragGhost = ({ visit: { assignment }, offset }) => {
  const styles = useStyles();
  const blockStyles = useBlockStyles();
  const { isDense, siteLooks } = useContext(BoardContext);
  const site = siteLooks.get(assignment.siteId);
  return (
    <View aria-hidden style={styles.layer}>
      <Animated.View
        style={[
          blockStyles.block,
          blockStyles.visit,
          styles.ghost,
          !isDense && styles.aboveFinger,
          {
            borderStartColor: site?.color,
            transform: [...offset.getTranslateTransform(), { rotate: '-2deg' }],
          },
        ]}
      >
        <Text variant="small">{assignment.start}</Text>
        <Text variant="small" numberOfLines={1} style={blockStyles.regular}>
          {site?.name}
        </Text>
      </Animated.View>
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  layer: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  ghost: {
    minWidth: 140,
    maxWidth: 220,
    minHeight: 24,
    marginTop: -12,
    gap: 4,
    backgroundColor: colors.card,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
  aboveFinger: { minHeight: 36, marginTop: -64 },
}));
