import { scoreOf } from '@tidyround/domain/quality/score';
import { useTranslation } from '../../../Context/Language.js';
import { useField } from '../../../Controls/Forms/Field.js';
import { Column, Line } from '../../../Controls/Layout.js';
import { ScoreRing } from '../../../Controls/ScoreRing.js';
import { Text } from '../../../Controls/Text.js';

/** The score of the items rated so far. */
export const LiveScore = () => {
  const { t } = useTranslation();
  const items = useField('items').value;
  const rated = items.filter(({ rating }) => rating !== null);
  return (
    <Line gap={10}>
      <ScoreRing size={52} score={rated.length > 0 ? scoreOf(rated) : null} />
      <Column>
        <Text variant="label">
          {t('quality.progress', { rated: rated.length, total: items.length })}
        </Text>
        <Text variant="secondary">{t('quality.rated')}</Text>
      </Column>
    </Line>
  );
};
