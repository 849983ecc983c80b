import { checklistFor } from '@tidyround/domain/quality/templates';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../Controls/Button.js';
import {
  Field,
  useField,
  useParentForm,
} from '../../../Controls/Forms/Field.js';
import { useAll, useMe } from '../../../Hooks/useRecords.js';
import { RatingItem } from '../Items/RatingItem.js';
import { AddItemSheet } from './AddItemSheet.js';

export const unrated = label => ({ label, rating: null, note: null });

const absentFrom = (items, labels) =>
  [...new Set(labels)].filter(
    label => !items.some(item => item.label === label),
  );

// Another site brings its own checklist, but whatever was rated or noted stays.
const useSiteChecklist = () => {
  const { subscribe, getValues, setValue } = useParentForm();
  const templates = useAll('checklist-templates');
  const { locale } = useMe();
  const siteId = useField('siteId').value;

  useEffect(() => {
    const callback = ({ name, values }) => {
      if (name !== 'siteId' || values.siteId === siteId) return;
      const kept = getValues('items').filter(
        ({ rating, note }) => rating !== null || note,
      );
      const labels = checklistFor(templates, values.siteId, locale);
      setValue('items', [...kept, ...absentFrom(kept, labels).map(unrated)]);
    };
    return subscribe({ formState: { values: true }, callback });
  }, [subscribe, getValues, setValue, templates, siteId, locale]);

  return checklistFor(templates, siteId, locale);
};

/** The form's `items`. Rows get plain values and steady callbacks, so a tap redraws only its own. */
export const ItemsField = () => {
  const { t } = useTranslation();
  const { getValues, setValue, clearErrors, fieldCodes, fieldViews } =
    useParentForm();
  const field = useField('items');
  const checklist = useSiteChecklist();
  const [leftOut, setLeftOut] = useState([]);
  const [isAdding, setIsAdding] = useState(false);
  const items = field.value;

  const splice = useCallback(
    (...change) => {
      const next = [...getValues('items')];
      const removed = next.splice(...change);
      setValue('items', next);
      return removed;
    },
    [getValues, setValue],
  );
  const change = useCallback((index, item) => splice(index, 1, item), [splice]);
  const leaveOut = useCallback(
    index => {
      const removed = splice(index, 1);
      setLeftOut(earlier => [...removed, ...earlier]);
    },
    [splice],
  );

  // An item that was left out by mistake comes back with its rating and note.
  const add = label => {
    const item = leftOut.find(each => each.label === label) ?? unrated(label);
    splice(items.length, 0, item);
    clearErrors('items');
  };

  const isUnrated = field.code === 'required' && items.length > 0;
  const seen = new Map();
  const keyOf = label =>
    `${seen.set(label, (seen.get(label) ?? 0) + 1).get(label)} ${label}`;

  return (
    <>
      {items.map((item, index) => (
        <RatingItem
          key={keyOf(item.label)}
          {...item}
          index={index}
          isMissing={'items' in fieldCodes && item.rating === null}
          fieldViews={fieldViews}
          onChange={change}
          onLeaveOut={leaveOut}
        />
      ))}
      <Field field={isUnrated ? { name: field.name } : field}>
        <Button
          small
          kind="outline"
          icon="plus"
          title={t('quality.addItem')}
          onPress={() => setIsAdding(true)}
        />
      </Field>
      {isAdding && (
        <AddItemSheet
          suggestions={absentFrom(items, [
            ...leftOut.map(({ label }) => label),
            ...checklist,
          ])}
          onAdd={add}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
};
