import { fold, getSearchWords } from '@tidyround/domain/text/search';
import { useMemo } from 'react';
import { useRecordSelector } from './useRecords.js';

const selectFoldedTexts = (records, items, selectTexts) =>
  items.map(item => fold(selectTexts(records, item).join(' ')));

/**
 * Returns the `items` whose `selectTexts(records, item)` hold every word of
 * `query`. The texts are folded once per search, not once per keystroke.
 */
export const useSearch = (items, selectTexts, query) => {
  const texts = useRecordSelector(
    selectFoldedTexts,
    query ? items : [],
    selectTexts,
  );
  return useMemo(() => {
    if (!query) return items;
    const words = getSearchWords(query);
    return items.filter((_, index) =>
      words.every(word => texts[index].includes(word)),
    );
  }, [items, texts, query]);
};
