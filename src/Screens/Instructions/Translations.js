import { isOutdated } from '@tidyround/domain/planning/instructionReading';
import {
  LANGUAGE_NAMES,
  getDirection,
} from '@tidyround/domain/translations/languages';
import { DirectionView } from '../../Context/Direction.js';
import { useTranslation } from '../../Context/Language.js';
import { Section } from '../../Controls/Card.js';
import { StatusChip } from '../../Controls/Chips.js';
import { Text } from '../../Controls/Text.js';

/** For leads, below the original: a card per translation of `instructions`. */
export const Translations = ({ instructions }) => {
  const { t } = useTranslation();
  return instructions.translations.map(translation => (
    <Section
      key={translation.language}
      icon="translate"
      title={LANGUAGE_NAMES[translation.language]}
      aside={
        isOutdated(translation, instructions.text) && (
          <StatusChip
            icon="alert-outline"
            tone="warning"
            label={t('instructions.outdated')}
          />
        )
      }
    >
      <DirectionView direction={getDirection(translation.language)}>
        <Text selectable>{translation.text}</Text>
      </DirectionView>
    </Section>
  ));
};
