import { useTheme } from '@rneui/themed';
import { wordRefusal } from '@tidyround/domain/records/refusal';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTranslation } from '../Context/Language.js';
import { Button } from './Button.js';
import { IconCircle } from './Icon.js';
import { Text } from './Text.js';

/** `action` holds a Button's props. */
export const EmptyState = ({ icon, tone, message, hint, action }) => (
  <View style={styles.state}>
    <IconCircle icon={icon} tone={tone} size={72} />
    <Text variant="title" center>
      {message}
    </Text>
    {Boolean(hint) && (
      <Text tone="muted" center>
        {hint}
      </Text>
    )}
    {action && <Button small {...action} />}
  </View>
);

export const Loading = () => {
  const { t } = useTranslation();
  const { colors } = useTheme().theme;
  return (
    <View style={styles.state}>
      <ActivityIndicator
        size="large"
        color={colors.brand}
        aria-label={t('common.loading')}
      />
    </View>
  );
};

/** For something that had to come from the server, and did not. */
export const LoadFailure = ({ error, onRetry }) => {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-off-outline"
      tone="warning"
      message={t('common.couldNotLoad')}
      hint={error.code && wordRefusal(t, error)}
      action={{
        title: t('common.tryAgain'),
        kind: 'outline',
        onPress: onRetry,
      }}
    />
  );
};

/** Stands in for a remote query's data: its `error`, or else a spinner. */
export const LoadState = ({ error, onRetry }) =>
  error ? <LoadFailure error={error} onRetry={onRetry} /> : <Loading />;

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: 440,
    gap: 12,
    paddingHorizontal: 24,
    paddingVertical: 48,
  },
});
