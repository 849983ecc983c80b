import { startTransition, useOptimistic } from 'react';
import { useTranslation } from '../../Context/Language.js';
import { makeStyles } from '../../Themes/makeStyles.js';
import { RADIUS } from '../../Themes/metrics.js';
import { IconButton } from '../Button.js';
import { Input } from '../Forms/Input.js';

/** Displays a keystroke at once, and calls `onChange` in an interruptible transition. */
export const SearchPill = ({
  value,
  onChange,
  placeholder,
  style,
  ...props
}) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const label = placeholder ?? t('common.search');
  const [text, setText] = useOptimistic(value);
  const changeText = nextText =>
    startTransition(() => {
      setText(nextText);
      onChange(nextText);
    });
  const clearButton = (
    <IconButton
      icon="close"
      size={20}
      tone="muted"
      label={t('common.clear')}
      onPress={() => changeText('')}
    />
  );
  return (
    <Input
      role="searchbox"
      icon="magnify"
      label={label}
      placeholder={label}
      value={text}
      onChangeText={changeText}
      autoCorrect={false}
      enterKeyHint="search"
      action={text ? clearButton : null}
      style={[styles.pill, style]}
      {...props}
    />
  );
};

const useStyles = makeStyles(({ colors }) => ({
  pill: {
    borderRadius: RADIUS.round,
    borderColor: colors.brand,
    backgroundColor: colors.card,
  },
}));
