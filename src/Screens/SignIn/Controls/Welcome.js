import { LANGUAGE_NAMES } from '@tidyround/domain/translations/languages';
import { useState } from 'react';
import { ScrollView, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEngine, useServices } from '../../../Context/Engine.js';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { Logo } from '../../../Controls/Logo.js';
import { PageStatusBar } from '../../../Controls/Screen/PageStatusBar.js';
import { Text } from '../../../Controls/Text.js';
import { useIsWide } from '../../../Hooks/useIsWide.js';
import { makeStyles } from '../../../Themes/makeStyles.js';
import { RADIUS } from '../../../Themes/metrics.js';
import { LanguageSheet } from './LanguageSheet.js';

// Below this window height the hero shrinks, so that the form fits without scrolling.
const COMPACT_HEIGHT = 720;

const LanguageButton = ({ style }) => {
  const { i18n } = useTranslation();
  const { pickLanguage } = useEngine();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        small
        kind="plain"
        icon="translate"
        title={LANGUAGE_NAMES[i18n.language]}
        onPress={() => setIsOpen(true)}
        style={style}
      />
      {isOpen && (
        <LanguageSheet
          onChange={pickLanguage}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

/** The mark and the language, around each step of signing in. */
export const Welcome = ({ title, children }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const { KeyboardScroll = ScrollView } = useServices();
  const { top, bottom } = useSafeAreaInsets();
  const isWide = useIsWide();
  const isCompact = useWindowDimensions().height < COMPACT_HEIGHT && !isWide;
  const phoneLogoSize = isCompact ? 56 : 84;

  return (
    <View role="main" style={styles.page}>
      <PageStatusBar />
      <KeyboardScroll
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, isWide && styles.sideBySide]}
      >
        <View
          style={[
            styles.hero,
            { paddingTop: top + 72 },
            isCompact && styles.compactHero,
            isWide && styles.wideHero,
          ]}
        >
          <LanguageButton style={[styles.language, { top: top + 16 }]} />
          <Logo size={isWide ? 120 : phoneLogoSize} />
          <Text variant="figure" tone="brand">
            Tidyround
          </Text>
          <Text tone="muted" center>
            {t('signIn.motto')}
          </Text>
        </View>
        <View
          style={[
            styles.side,
            isWide && styles.wideSide,
            { paddingBottom: bottom + 24 },
          ]}
        >
          <View style={styles.form}>
            <Text
              role="heading"
              aria-level={1}
              variant="figure"
              tone="brand"
              style={styles.title}
            >
              {title}
            </Text>
            {children}
          </View>
          <Text variant="secondary" center>
            {t('signIn.accountsAreProvided')}
          </Text>
        </View>
      </KeyboardScroll>
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.card },
  content: { flexGrow: 1 },
  sideBySide: { flexDirection: 'row' },
  hero: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingBottom: 56,
    borderBottomStartRadius: RADIUS.hero,
    borderBottomEndRadius: RADIUS.hero,
    backgroundColor: colors.brandTint,
  },
  compactHero: { gap: 4, paddingBottom: 20 },
  wideHero: { flex: 1, margin: 16, borderRadius: RADIUS.hero },
  language: {
    position: 'absolute',
    end: 16,
    borderRadius: RADIUS.round,
    backgroundColor: colors.card,
  },
  side: {
    flexGrow: 1,
    gap: 24,
    padding: 20,
    paddingTop: 28,
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  wideSide: { flex: 1, justifyContent: 'center' },
  form: { width: '100%', maxWidth: 420, gap: 14 },
  title: { fontSize: 24, lineHeight: 30 },
}));
