import { checklistFor } from '@tidyround/domain/quality/templates';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from '../../../Context/Language.js';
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

// Labels may repeat, so a key includes the label's occurrence number.
const buildRowKeys = items => {
  const occurrences = new Map();
  return items.map(({ label }) => {
    const occurrence = (occurrences.get(label) ?? 0) + 1;
    occurrences.set(label, occurrence);
    return `${occurrence} ${label}`;
  });
};

// In a new check, changing the site loads its checklist and keeps rated or noted items.
const useSiteChecklist = isNewCheck => {
  const { subscribe, getValues, setValue } = useParentForm();
  const templates = useAll('checklist-templates');
  const { locale } = useMe();
  const siteId = useField('siteId').value;

  useEffect(() => {
    if (!isNewCheck) return undefined;
    const callback = ({ name, values }) => {
      if (name !== 'siteId' || values.siteId === siteId) return;
      const kept = getValues('items').filter(
        ({ rating, note }) => rating !== null || note,
      );
      const labels = checklistFor(templates, values.siteId, locale);
      setValue('items', [...kept, ...absentFrom(kept, labels).map(unrated)]);
    };
    return subscribe({ formState: { values: true }, callback });
  }, [subscribe, getValues, setValue, templates, siteId, locale, isNewCheck]);

  return checklistFor(templates, siteId, locale);
};

/** The form's `items`. Rows get primitive props and stable callbacks, so a tap re-renders one row. */
export const ItemsField = ({ isNewCheck }) => {
  const { t } = useTranslation();
  const { getValues, setValue, clearErrors, fieldCodes, fieldViews } =
    useParentForm();
  const field = useField('items');
  const checklist = useSiteChecklist(isNewCheck);
  const [removedItems, setRemovedItems] = useState([]);
  const [isAdding, setIsAdding] = useState(false);
  const items = field.value;

  const updateItem = useCallback(
    (index, item) => {
      const updatedItems = [...getValues('items')];
      updatedItems[index] = item;
      setValue('items', updatedItems);
    },
    [getValues, setValue],
  );
  const removeItem = useCallback(
    index => {
      const updatedItems = [...getValues('items')];
      const [removedItem] = updatedItems.splice(index, 1);
      setValue('items', updatedItems);
      setRemovedItems(previous => [removedItem, ...previous]);
    },
    [getValues, setValue],
  );

  // Re-adding a removed label restores its rating and note.
  const addItem = label => {
    const removedItem = removedItems.find(item => item.label === label);
    setValue('items', [...items, removedItem ?? unrated(label)]);
    clearErrors('items');
  };

  const isUnrated = field.code === 'required' && items.length > 0;
  const keys = buildRowKeys(items);

  return (
    <>
      {items.map((item, index) => (
        <RatingItem
          key={keys[index]}
          {...item}
          index={index}
          isMissing={'items' in fieldCodes && item.rating === null}
          fieldViews={fieldViews}
          onChange={updateItem}
          onLeaveOut={removeItem}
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
            ...removedItems.map(({ label }) => label),
            ...checklist,
          ])}
          onAdd={addItem}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
};
