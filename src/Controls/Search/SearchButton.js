import { useState } from 'react';
import { useTranslation } from '../../Context/Language.js';
import { useIsWide } from '../../Hooks/useIsWide.js';
import { makeStyles } from '../../Themes/makeStyles.js';
import { RADIUS, TARGET } from '../../Themes/metrics.js';
import { IconButton } from '../Button.js';
import { Icon } from '../Icon.js';
import { Line } from '../Layout.js';
import { Text } from '../Text.js';
import { Touchable } from '../Touchable.js';
import { SearchSheet } from './SearchSheet.js';

/** The header's search box, which is an icon on a phone. */
export const SearchButton = () => {
  const styles = useStyles();
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('pages.search');
  const openSheet = () => setIsOpen(true);
  return (
    <>
      {isWide ? (
        <Touchable onPress={openSheet} style={styles.target}>
          <Line style={styles.pill}>
            <Icon name="magnify" size={20} tone="onHeader" />
            <Text tone="onHeader" numberOfLines={1} style={styles.label}>
              {label}
            </Text>
          </Line>
        </Touchable>
      ) : (
        <IconButton
          icon="magnify"
          tone="onHeader"
          label={label}
          onPress={openSheet}
        />
      )}
      {isOpen && <SearchSheet onClose={() => setIsOpen(false)} />}
    </>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  target: { width: 320, minHeight: TARGET, justifyContent: 'center' },
  pill: {
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: RADIUS.round,
    backgroundColor: colors.onHeaderTint,
  },
  label: { fontSize: 14 },
}));
