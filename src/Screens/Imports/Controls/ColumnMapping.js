import { FIELD_SEPARATORS, listFields } from '@tidyround/domain/imports/kinds';
import { headingOf } from '@tidyround/domain/imports/vocabulary';
import { joinList } from '@tidyround/domain/text/joinList';
import { useState } from 'react';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { Section } from '../../../Controls/Card.js';
import { StatusChip } from '../../../Controls/Chips.js';
import { ShowMore } from '../../../Controls/Lists/ShowMore.js';
import { Row } from '../../../Controls/Row.js';
import { PickerSheet } from '../../../Controls/Sheets/PickerSheet.js';
import { Text } from '../../../Controls/Text.js';

const FIRST_COLUMN_COUNT = 20;

const findField = (mapping, { index }) =>
  Object.keys(mapping).find(field => mapping[field].includes(index)) ?? null;

/** Returns `mapping` with the column at `index` feeding `field`, or nothing if that is null. */
const assignColumn = (mapping, index, field) => {
  const others = Object.fromEntries(
    Object.entries(mapping).map(([name, indexes]) => [
      name,
      indexes.filter(other => other !== index),
    ]),
  );
  if (!field) return others;
  const keptIndexes = (FIELD_SEPARATORS[field] && others[field]) || [];
  return { ...others, [field]: [...keptIndexes, index].sort((a, b) => a - b) };
};

/** Each column of the file, with sample values and the field that it feeds. */
export const ColumnMapping = ({ kind, job, isOpen, onToggle }) => {
  const { t } = useTranslation();
  const [pickedColumn, setPickedColumn] = useState(null);
  const { columns, ignoredColumns } = job.result;
  const mapping = job.options.mapping ?? job.result.mapping;
  const getTitle = ({ heading, index }) =>
    heading || t('imports.columnNumber', { number: index + 1 });
  const getFieldTitle = field =>
    field ? headingOf(t, field) : t('imports.leftOut');

  const renderColumn = column => {
    const field = findField(mapping, column);
    return (
      <Row
        title={getTitle(column)}
        subtitle={column.samples.join(' · ')}
        status={
          <StatusChip
            icon="chevron-down"
            label={getFieldTitle(field)}
            tone={field ? 'brand' : 'warning'}
          />
        }
        onPress={() => setPickedColumn(column)}
      />
    );
  };

  const toggleButton = onToggle && (
    <Button
      small
      kind="plain"
      title={t(isOpen ? 'imports.hideColumns' : 'imports.changeColumns')}
      onPress={onToggle}
    />
  );

  return (
    <Section
      icon="table-column"
      title={t('imports.columns')}
      aside={toggleButton}
    >
      {isOpen && (
        <ShowMore
          isDivided
          first={FIRST_COLUMN_COUNT}
          items={columns.map(column => ({ ...column, id: column.index }))}
          renderItem={renderColumn}
        />
      )}
      {!isOpen && ignoredColumns.length > 0 && (
        <Text variant="secondary" tone="warning" numberOfLines={3}>
          {t('imports.ignoredColumns', { names: joinList(ignoredColumns) })}
        </Text>
      )}
      {pickedColumn && (
        <PickerSheet
          title={getTitle(pickedColumn)}
          options={[null, ...listFields(kind)].map(value => ({
            value,
            title: getFieldTitle(value),
          }))}
          value={findField(mapping, pickedColumn)}
          onChange={field =>
            job.changeOptions({
              mapping: assignColumn(mapping, pickedColumn.index, field),
            })
          }
          onClose={() => setPickedColumn(null)}
        />
      )}
    </Section>
  );
};
