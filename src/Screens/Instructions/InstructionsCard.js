import { getInstructionText } from '@tidyround/domain/planning/instructionReading';
import { useSelector } from 'react-redux';
import { useTranslation } from '../../Context/Language.js';
import { Section } from '../../Controls/Card.js';
import { StatusChip } from '../../Controls/Chips.js';
import { Note } from '../../Controls/Note.js';
import { PhotoGrid } from '../../Controls/Photos/PhotoGrid.js';
import { Text } from '../../Controls/Text.js';
import { selectLanguage } from '../../Redux/selectors.js';
import { useChangeMark } from './useChangeMark.js';

/** The reader's version of `instructions`. Empty ones are hidden, unless just changed or `showsEmpty`. */
export const InstructionsCard = ({ instructions, showsEmpty }) => {
  const { t } = useTranslation();
  const language = useSelector(selectLanguage);
  const isChanged = useChangeMark(instructions);
  const { photoIds } = instructions;
  const { text, outdatedText } = getInstructionText(instructions, language);
  const isEmpty = !text && photoIds.length === 0;
  if (isEmpty && !isChanged && !showsEmpty) return null;

  return (
    <Section
      icon="key-outline"
      title={t('planning.instructions')}
      aside={
        isChanged && (
          <StatusChip
            icon="update"
            tone="warning"
            label={t('instructions.changed')}
          />
        )
      }
    >
      {isEmpty && <Text tone="muted">{t('instructions.removed')}</Text>}
      {Boolean(text) && <Text selectable>{text}</Text>}
      {Boolean(outdatedText) && (
        <>
          <Note tone="warning">{t('instructions.outdatedNote')}</Note>
          <Text selectable tone="muted">
            {outdatedText}
          </Text>
        </>
      )}
      <PhotoGrid ids={photoIds} hidesUploaded />
    </Section>
  );
};
