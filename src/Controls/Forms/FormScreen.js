import { useEffect, useRef } from 'react';
import { useTranslation } from '../../Context/Language.js';
import { useGoBack } from '../../Hooks/useGoBack.js';
import { Button } from '../Button.js';
import { Column, Line } from '../Layout.js';
import { Note } from '../Note.js';
import { Screen } from '../Screen/Screen.js';
import { Text } from '../Text.js';
import { Form, FormFailure } from './Field.js';
import {
  FormWarningsProvider,
  PinnedWarnings,
  useSaveTitle,
} from './FormWarnings.js';

const useScrollToFirstError = ({ fieldCodes, fieldViews }) => {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);

  useEffect(() => {
    const views = Object.keys(fieldCodes)
      .map(name => fieldViews.get(name))
      .filter(Boolean);
    if (views.length === 0) return;
    const topOf = view =>
      new Promise(resolve =>
        view.measureLayout(contentRef.current, (x, y) => resolve(y)),
      );
    Promise.all(views.map(topOf)).then(tops =>
      scrollRef.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - 56) }),
    );
  }, [fieldCodes, fieldViews]);

  return { scrollRef, contentRef };
};

const SaveButton = ({ title, onPress }) => (
  <Button fill title={useSaveTitle(title)} onPress={onPress} />
);

/** Fields above a fixed `summary` and save button. `footerStart` takes the place of "Draft kept". */
export const FormScreen = ({
  form,
  title,
  saveTitle,
  onSave = form.submit,
  footerStart,
  summary,
  children,
}) => {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const refs = useScrollToFirstError(form);
  const { draft } = form;

  const footer = (
    <Column fill gap={10}>
      {Boolean(summary) && <Text variant="secondary">{summary}</Text>}
      <PinnedWarnings />
      <FormFailure />
      <Line gap={12}>
        {footerStart ??
          (draft?.isKept && (
            <Text variant="secondary">{t('common.draftKept')}</Text>
          ))}
        <SaveButton title={saveTitle} onPress={onSave} />
      </Line>
    </Column>
  );
  const discard = (
    <Button
      small
      kind="plain"
      title={t('common.discard')}
      onPress={draft?.discard}
    />
  );

  return (
    <Form form={form}>
      <FormWarningsProvider>
        <Screen
          title={title}
          leading={{ icon: 'close', label: t('common.close'), onPress: goBack }}
          footer={footer}
          {...refs}
        >
          {draft?.wasRestored && (
            <Note icon="history" action={discard}>
              {t('common.draftRestored')}
            </Note>
          )}
          {children}
        </Screen>
      </FormWarningsProvider>
    </Form>
  );
};
