import { useNavigation } from '@react-navigation/native';
import { wordRefusal } from '@tidyround/domain/records/refusal';
import { useUserSession } from '../../../Context/Engine.js';
import { useTranslation } from '../../../Context/Language.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { Choice, DiscardChoice } from '../Controls/Choice.js';
import { ValueBox } from '../Controls/ValueBox.js';
import { WriteCard } from '../Controls/WriteCard.js';
import { isContent } from '../formatValue.js';
import { selectForm, selectWriteWords } from '../selectors.js';

const isFilled = value =>
  Array.isArray(value) ? value.length > 0 : value || value === 0;

// In an edit, an emptied field is a change too.
const shownFields = ({ method, body, error }) =>
  Object.keys(body)
    .filter(isContent)
    .filter(
      name =>
        method === 'PATCH' || isFilled(body[name]) || error.fields?.[name],
    );

export const RefusedItem = ({ write }) => {
  const { t } = useTranslation();
  const words = useRecordSelector(selectWriteWords, write, t);
  const navigation = useNavigation();
  const { rejectedWrites } = useUserSession();
  const { id, entity, body, error } = write;
  const form = useRecordSelector(selectForm, write);

  const buttons = (
    <>
      <DiscardChoice
        question={t('sync.discardChange')}
        onDiscard={() => rejectedWrites.discard(id)}
      />
      {form && (
        <Choice
          kind="outline"
          title={t('common.edit')}
          onPress={() => navigation.navigate(...form)}
        />
      )}
      <Choice
        title={t('sync.sendAgain')}
        onPress={() => rejectedWrites.sendAgain(id)}
      />
    </>
  );
  return (
    <WriteCard words={words} reason={wordRefusal(t, error)} buttons={buttons}>
      {shownFields(write).map(name => (
        <ValueBox
          key={name}
          entity={entity}
          name={name}
          value={body[name]}
          code={error.fields?.[name]}
        />
      ))}
    </WriteCard>
  );
};
