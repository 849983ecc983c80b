import { matcherFor } from '@tidyround/domain/text/search';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { useTranslation } from '../../Context/Language.js';
import { Button } from '../Button.js';
import { CheckRow } from '../CheckRow.js';
import { SearchPill } from '../Lists/SearchPill.js';
import { EmptyState } from '../States.js';
import { Sheet } from './Sheet.js';

const SEARCH_FROM = 7;

export const toggled = (items, item) =>
  items.includes(item)
    ? items.filter(other => other !== item)
    : [...items, item];

/** Picks from `{ value, title, subtitle }` options: one, or several when `value` is a list. */
export const PickerSheet = ({ title, options, value, onChange, onClose }) => {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const picksSeveral = Array.isArray(value);
  const isSearchable = options.length >= SEARCH_FROM;
  const matches = matcherFor(query);

  const pick = picked => {
    onChange(picksSeveral ? toggled(value, picked) : picked);
    if (!picksSeveral) onClose();
  };

  const renderItem = ({ item }) => (
    <CheckRow
      role={picksSeveral ? 'checkbox' : 'radio'}
      title={item.title}
      subtitle={item.subtitle}
      isChecked={
        picksSeveral ? value.includes(item.value) : value === item.value
      }
      onPress={() => pick(item.value)}
    />
  );

  const done = <Button fill title={t('common.done')} onPress={onClose} />;
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={picksSeveral && done}
      hasOwnScroll
    >
      {isSearchable && <SearchPill value={query} onChange={setQuery} />}
      <FlatList
        data={options.filter(option => matches(option.title, option.subtitle))}
        keyExtractor={option => String(option.value)}
        renderItem={renderItem}
        keyboardShouldPersistTaps="handled"
        // A fixed height keeps the sheet still while a search narrows it.
        style={isSearchable && { height: 400 }}
        ListEmptyComponent={
          <EmptyState icon="magnify" message={t('common.noResults')} />
        }
      />
    </Sheet>
  );
};
