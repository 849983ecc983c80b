import { useTranslation } from '../../Context/Language.js';
import { makeStyles } from '../../Themes/makeStyles.js';
import { RADIUS } from '../../Themes/metrics.js';
import { IconButton } from '../Button.js';
import { Input } from '../Forms/Input.js';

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
  const clearButton = (
    <IconButton
      icon="close"
      size={20}
      tone="muted"
      label={t('common.clear')}
      onPress={() => onChange('')}
    />
  );
  return (
    <Input
      role="searchbox"
      icon="magnify"
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoCorrect={false}
      enterKeyHint="search"
      action={value ? clearButton : null}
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
