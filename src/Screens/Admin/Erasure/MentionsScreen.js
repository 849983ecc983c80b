import { useState } from 'react';
import { z } from 'zod';
import { itemsAnswer } from '../../../API/answers.js';
import { useUserSession } from '../../../Context/Engine.js';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { Card, Section } from '../../../Controls/Card.js';
import { CheckRow } from '../../../Controls/CheckRow.js';
import { Form, FormFailure } from '../../../Controls/Forms/Field.js';
import { TextField } from '../../../Controls/Forms/TextField.js';
import { Note } from '../../../Controls/Note.js';
import { Screen } from '../../../Controls/Screen/Screen.js';
import { FormSheet } from '../../../Controls/Sheets/FormSheet.js';
import { toggled } from '../../../Controls/Sheets/PickerSheet.js';
import { EmptyState } from '../../../Controls/States.js';
import { joinLabels } from '../../../Controls/Text.js';
import { toast } from '../../../Controls/Toasts.js';
import { useForm } from '../../../Hooks/useForm.js';
import { useFormat } from '../../../Hooks/useFormat.js';

const countResponse = z.object({ count: z.int() });

const ReplaceSheet = ({ text, mentions, onReplaced, onClose }) => {
  const { t } = useTranslation();
  const { api } = useUserSession();
  const form = useForm({
    save: async () => {
      const records = mentions.map(({ entity, id }) => ({ entity, id }));
      const { count } = await api({
        method: 'POST',
        path: '/mentions/replace',
        body: { text, records },
        answer: countResponse,
      });
      toast(t('mentions.replaced', { count }));
      onReplaced();
    },
  });
  return (
    <FormSheet
      form={form}
      tone="bad"
      title={t('mentions.confirmTitle', { text })}
      message={t('mentions.confirmMessage')}
      confirmTitle={t('mentions.replace')}
      onClose={onClose}
    />
  );
};

const MentionList = ({ mentions, selected, onChange }) => {
  const { t } = useTranslation();
  const format = useFormat();
  if (mentions.length === 0) {
    return <EmptyState icon="text-search" message={t('mentions.none')} />;
  }

  return (
    <Section
      icon="text-search"
      title={t('mentions.choose')}
      aside={format.number(mentions.length)}
    >
      {mentions.map(mention => (
        <CheckRow
          key={`${mention.entity}/${mention.id}`}
          title={mention.excerpt}
          subtitle={joinLabels(
            t(`sync.entities.${mention.entity}`),
            format.date(format.dateOf(mention.createdAt), 'day'),
          )}
          isChecked={selected.includes(mention)}
          onPress={() => onChange(toggled(selected, mention))}
        />
      ))}
    </Section>
  );
};

/** Finds a word in all typed text, and replaces it in the records that the manager ticks. */
export const MentionsScreen = () => {
  const { t } = useTranslation();
  const { api } = useUserSession();
  const [result, setResult] = useState(null);
  const [selected, setSelected] = useState([]);
  const [isConfirming, setIsConfirming] = useState(false);

  const showResult = (text, mentions) => {
    setResult({ text, mentions });
    setSelected([]);
  };
  const form = useForm({
    values: { text: '' },
    save: async body => {
      const { items } = await api({
        method: 'POST',
        path: '/mentions/search',
        body,
        answer: itemsAnswer,
      });
      showResult(body.text, items);
    },
  });
  const removeSelected = () =>
    showResult(
      result.text,
      result.mentions.filter(mention => !selected.includes(mention)),
    );

  const footer = selected.length > 0 && (
    <Button
      fill
      tone="bad"
      title={t('mentions.replaceIn', { count: selected.length })}
      onPress={() => setIsConfirming(true)}
    />
  );
  return (
    <Screen title={t('mentions.title')} footer={footer}>
      <Note>{t('mentions.hint')}</Note>
      <Card>
        <Form form={form}>
          <TextField
            name="text"
            label={t('mentions.word')}
            autoCorrect={false}
          />
          <FormFailure />
        </Form>
        <Button
          small
          kind="outline"
          icon="magnify"
          title={t('common.search')}
          onPress={form.submit}
        />
      </Card>
      {result && (
        <MentionList
          mentions={result.mentions}
          selected={selected}
          onChange={setSelected}
        />
      )}
      {isConfirming && (
        <ReplaceSheet
          text={result.text}
          mentions={selected}
          onReplaced={removeSelected}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
};
