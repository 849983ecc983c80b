import { isOutdated } from '@tidyround/domain/planning/instructionReading';
import { INSTRUCTIONS_LENGTH } from '@tidyround/domain/planning/siteInstructions';
import { joinList } from '@tidyround/domain/text/joinList';
import {
  LANGUAGES,
  LANGUAGE_NAMES,
} from '@tidyround/domain/translations/languages';
import { useTranslation } from '../../Context/Language.js';
import { Button, IconButton } from '../../Controls/Button.js';
import { Chip } from '../../Controls/Chips.js';
import { Field, useField } from '../../Controls/Forms/Field.js';
import { FormWarning } from '../../Controls/Forms/FormWarnings.js';
import { Input } from '../../Controls/Forms/Input.js';
import { Counter } from '../../Controls/Forms/TextField.js';
import { Column, Line } from '../../Controls/Layout.js';
import { Note } from '../../Controls/Note.js';
import { Text } from '../../Controls/Text.js';

const needsUpdate = (translation, original) =>
  translation.text.trim() !== '' && isOutdated(translation, original);

const TranslationInput = ({ translation, original, onChange, onRemove }) => {
  const { t } = useTranslation();
  const { language, text } = translation;
  const languageName = LANGUAGE_NAMES[language];
  const setText = nextText => onChange({ language, text: nextText, original });
  return (
    <Column gap={6}>
      <Line>
        <Column fill>
          <Text variant="caption">{languageName}</Text>
        </Column>
        <Counter length={text.length} limit={INSTRUCTIONS_LENGTH} />
        <IconButton
          icon="delete-outline"
          tone="muted"
          label={t('instructions.removeTranslation', { languageName })}
          onPress={onRemove}
        />
      </Line>
      <Input
        multiline
        label={languageName}
        value={text}
        onChangeText={setText}
      />
      {needsUpdate(translation, original) && (
        <Note
          tone="warning"
          action={
            <Button
              small
              kind="plain"
              title={t('instructions.stillRight')}
              onPress={() => setText(text)}
            />
          }
        >
          {t('instructions.originalChanged')}
        </Note>
      )}
    </Column>
  );
};

/** Edits `translations`. Typing in one records the form's current `text` as its `original`. */
export const TranslationsField = () => {
  const { t } = useTranslation();
  const original = useField('text').value;
  const field = useField('translations');
  const { value: translations, onChange } = field;
  const unusedLanguages = LANGUAGES.filter(
    language => !translations.some(each => each.language === language),
  );
  const outdatedNames = translations
    .filter(translation => needsUpdate(translation, original))
    .map(({ language }) => LANGUAGE_NAMES[language]);

  const replaceTranslation = (translation, ...replacements) =>
    onChange(
      translations.flatMap(each =>
        each === translation ? replacements : each,
      ),
    );

  return (
    <Field
      field={field}
      icon="translate"
      label={t('fieldNames.translations')}
      hint={t('instructions.translationsHint')}
    >
      {translations.map(translation => (
        <TranslationInput
          key={translation.language}
          translation={translation}
          original={original}
          onChange={changed => replaceTranslation(translation, changed)}
          onRemove={() => replaceTranslation(translation)}
        />
      ))}
      <Line wrap>
        {unusedLanguages.map(language => (
          <Chip
            key={language}
            icon="plus"
            title={LANGUAGE_NAMES[language]}
            onPress={() =>
              onChange([...translations, { language, text: '', original }])
            }
          />
        ))}
      </Line>
      {outdatedNames.length > 0 && (
        <FormWarning
          text={t('instructions.outdatedWarning', {
            languageNames: joinList(outdatedNames),
          })}
        />
      )}
    </Field>
  );
};
