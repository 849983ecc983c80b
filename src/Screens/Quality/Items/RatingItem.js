import { NOTE_LENGTH } from '@tidyround/domain/quality/checks';
import { TOP_RATING } from '@tidyround/domain/quality/score';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../Context/Language.js';
import { IconButton } from '../../../Controls/Button.js';
import { Card } from '../../../Controls/Card.js';
import { FieldError, useFieldView } from '../../../Controls/Forms/Field.js';
import { Input } from '../../../Controls/Forms/Input.js';
import { Column, Line } from '../../../Controls/Layout.js';
import { Text } from '../../../Controls/Text.js';
import { Touchable } from '../../../Controls/Touchable.js';
import { makeStyles } from '../../../Themes/makeStyles.js';
import { RADIUS, TARGET } from '../../../Themes/metrics.js';

const RATINGS = Array.from({ length: TOP_RATING + 1 }, (_, value) => value);

export const RatingItem = memo(function RatingItem({
  index,
  label,
  rating,
  note,
  isMissing,
  fieldViews,
  onChange,
  onLeaveOut,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isNoting, setIsNoting] = useState(false);
  const register = useFieldView(fieldViews, `items.${index}.rating`);
  const showsNote = isNoting || note !== null;
  const change = part => onChange(index, { label, rating, note, ...part });

  return (
    <Card ref={register} style={isMissing && styles.missing}>
      <Line gap={0} style={styles.head}>
        <Column fill style={styles.label}>
          <Text variant="label">{label}</Text>
        </Column>
        <IconButton
          icon="minus-circle-outline"
          size={22}
          tone="muted"
          label={t('quality.leaveOut', { label })}
          onPress={() => onLeaveOut(index)}
        />
        <IconButton
          icon="comment-plus-outline"
          size={22}
          label={t('quality.addNote', { label })}
          disabled={showsNote}
          onPress={() => setIsNoting(true)}
        />
      </Line>
      <Line gap={0} role="radiogroup" aria-label={label} style={styles.scale}>
        {RATINGS.map(value => (
          <Touchable
            key={value}
            role="radio"
            isRepeatable
            aria-checked={value === rating}
            onPress={() => change({ rating: value })}
            style={styles.target}
          >
            <View style={[styles.chip, value === rating && styles.chosen]}>
              <Text
                variant="label"
                tone={value === rating ? 'onBrand' : 'text'}
              >
                {value}
              </Text>
            </View>
          </Touchable>
        ))}
      </Line>
      {showsNote && (
        <Input
          label={t('quality.noteOn', { label })}
          placeholder={t('quality.noteHint')}
          value={note ?? ''}
          maxLength={NOTE_LENGTH}
          autoFocus={isNoting}
          onChangeText={text => change({ note: text })}
        />
      )}
      <FieldError name="rating" code={isMissing && 'required'} />
    </Card>
  );
});

// The gap between two chips is part of their targets, which keeps them 44 wide at 320.
const HALF_GAP = 3;

const useStyles = makeStyles(({ colors }) => ({
  missing: { borderColor: colors.bad },
  head: { marginVertical: -10, marginEnd: -10 },
  label: { paddingVertical: 10 },
  scale: { marginHorizontal: -HALF_GAP },
  target: { flex: 1, paddingHorizontal: HALF_GAP },
  chip: {
    minHeight: TARGET + 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    backgroundColor: colors.page,
  },
  chosen: { backgroundColor: colors.brand },
}));
