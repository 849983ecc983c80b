import { ErrorBoundary } from 'react-error-boundary';
import { ScrollView } from 'react-native';
import { useServices } from '../../Context/Engine.js';
import { useTranslation } from '../../Context/Language.js';
import { useGoBack } from '../../Hooks/useGoBack.js';
import { makeStyles } from '../../Themes/makeStyles.js';
import { Button } from '../Button.js';
import { EmptyState } from '../States.js';
import { PageStatusBar } from './PageStatusBar.js';

/** A whole screen for something that went wrong on the device, with the ways out. */
export const ErrorFallback = ({ message, hint, onRetry, onBack }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <ScrollView
      role="alert"
      style={styles.page}
      contentContainerStyle={styles.content}
    >
      <PageStatusBar />
      <EmptyState
        icon="alert-circle-outline"
        tone="warning"
        message={message}
        hint={hint}
        action={{ title: t('common.tryAgain'), onPress: onRetry }}
      />
      {onBack && (
        <Button
          small
          kind="plain"
          icon="chevron-left"
          title={t('common.back')}
          onPress={onBack}
          style={styles.back}
        />
      )}
    </ScrollView>
  );
};

/** Reports whatever its children throw as they are drawn, and takes their place. */
export const ReportingErrorBoundary = ({ onBack, children }) => {
  const { t } = useTranslation();
  const { reportError } = useServices();
  const renderFallback = ({ resetErrorBoundary }) => (
    <ErrorFallback
      message={t('errorFallback.screen')}
      hint={t('errorFallback.workIsSafe')}
      onRetry={resetErrorBoundary}
      onBack={onBack}
    />
  );
  return (
    <ErrorBoundary
      fallbackRender={renderFallback}
      onError={error => reportError(error)}
    >
      {children}
    </ErrorBoundary>
  );
};

export const ScreenErrorBoundary = ({ children }) => (
  <ReportingErrorBoundary onBack={useGoBack()}>
    {children}
  </ReportingErrorBoundary>
);

const useStyles = makeStyles(({ colors }) => ({
  page: { backgroundColor: colors.page },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  back: { marginTop: -36 },
}));
