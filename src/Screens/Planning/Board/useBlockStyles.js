import { makeStyles } from '../../../Themes/makeStyles.js';
import { TARGET } from '../../../Themes/metrics.js';

/** A block is one line high under a mouse, and a full target under a finger. */
export const useBlockStyles = makeStyles(({ colors }) => ({
  block: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    overflow: 'hidden',
    paddingHorizontal: 4,
    borderRadius: 4,
  },
  dense: { minHeight: 20 },
  touch: {
    minHeight: TARGET,
    flexDirection: 'column',
    alignItems: 'stretch',
    justifyContent: 'center',
    gap: 0,
  },
  visit: { borderStartWidth: 3 },
  absence: { paddingStart: 7, backgroundColor: colors.mutedTint },
  planButton: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  highlighted: { boxShadow: `0 0 0 2px ${colors.brand}`, zIndex: 1 },
  dragged: { opacity: 0.4 },
  regular: { fontWeight: '400', letterSpacing: -0.2 },
  struck: { textDecorationLine: 'line-through' },
}));
