import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../../Context/Language.js';
import { Text, joinLabels } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { BoardContext } from './BoardContext.js';

/** Says how visits are moved. During a keyboard move it names the target, which screen readers announce. */
export const BoardHint = ({ drag: { mode, target } }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { isDense } = useContext(BoardContext);
  const text =
    mode === 'keyboard' && target
      ? joinLabels(
          target.row.name ?? t('planning.states.to_cover'),
          format.date(target.date, 'weekday'),
          t('board.keyboardHint'),
        )
      : t(isDense ? 'board.mouseHint' : 'board.touchHint');
  return (
    <Text
      variant="secondary"
      tone={mode === 'keyboard' ? 'brand' : 'muted'}
      aria-live="polite"
      style={styles.hint}
    >
      {text}
    </Text>
  );
};

const styles = StyleSheet.create({
  hint: { flexShrink: 0, marginTop: 6, marginBottom: -4, fontSize: 12 },
});
