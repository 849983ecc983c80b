import { Button, IconButton } from '../../../Controls/Button.js';
import { useIsNarrow } from '../../../Hooks/useIsNarrow.js';
import { makeStyles } from '../../../Themes/makeStyles.js';
import { RADIUS } from '../../../Themes/metrics.js';

/** A Row's `action`. On a narrow screen it omits `title` and shows only `icon`. */
export const RowButton = ({ title, label = title, ...props }) => {
  const styles = useStyles();
  return useIsNarrow() ? (
    <IconButton label={label} style={styles.outline} {...props} />
  ) : (
    <Button small kind="outline" title={title} label={label} {...props} />
  );
};

const useStyles = makeStyles(({ colors }) => ({
  outline: {
    borderWidth: 1,
    borderColor: colors.brand,
    borderRadius: RADIUS.button,
  },
}));
