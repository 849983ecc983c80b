import { makeStyles } from '../../../Themes/makeStyles.js';
import { TARGET } from '../../../Themes/metrics.js';

/** The columns' geometry, which the head and the rows must share. */
export const useGridStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  name: {
    width: '16%',
    minWidth: 168,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingStart: 12,
    paddingEnd: 6,
  },
  cell: {
    flex: 1,
    minWidth: 0,
    justifyContent: 'center',
    gap: 1,
    paddingHorizontal: 3,
    paddingVertical: 3,
    borderStartWidth: 1,
    borderColor: colors.border,
  },
  narrowCell: { flex: 0.45, minWidth: TARGET + 7 },
  head: { minHeight: 32 },
  today: { backgroundColor: colors.brandTint },
  acceptsDrop: {
    backgroundColor: colors.brandTint,
    boxShadow: `inset 0 0 0 2px ${colors.brand}`,
  },
  refusesDrop: { backgroundColor: colors.badTint },
}));
