import { useNavigation } from '@react-navigation/native';
import { createCatalogueItem } from '@tidyround/domain/orders/catalogue';
import { quantity, typedQuantity } from '@tidyround/domain/orders/lines';
import { matcherFor } from '@tidyround/domain/text/search';
import { useState } from 'react';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { Section } from '../../../Controls/Card.js';
import { Field, FieldError, useField } from '../../../Controls/Forms/Field.js';
import { Column, Divider, Line } from '../../../Controls/Layout.js';
import { SearchPill } from '../../../Controls/Lists/SearchPill.js';
import { Note } from '../../../Controls/Note.js';
import { Text } from '../../../Controls/Text.js';
import { useCan } from '../../../Hooks/useCommands.js';
import { Stepper } from './Stepper.js';

const PAGE_SIZE = 8;

const CatalogueRow = ({ item: { name, unit }, value, onChange }) => {
  const isInvalid =
    value !== '' && !quantity.safeParse(typedQuantity(value)).success;
  return (
    <>
      <Divider />
      <Line>
        <Column fill>
          <Text variant={value ? 'label' : 'body'}>{name}</Text>
          {Boolean(unit) && <Text variant="secondary">{unit}</Text>}
        </Column>
        <Stepper {...{ name, value, isInvalid, onChange }} />
      </Line>
      <FieldError name="qty" code={isInvalid && 'invalid'} />
    </>
  );
};

const EmptyCatalogue = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canAddItems = useCan(createCatalogueItem);
  return (
    <>
      <Note>{t('orders.emptyCatalogue')}</Note>
      {canAddItems && (
        <Button
          small
          kind="outline"
          title={t('orders.openCatalogue')}
          onPress={() => navigation.navigate('Catalogue')}
        />
      )}
    </>
  );
};

/** The form's `lines`, chosen from `catalogue` with steppers. */
export const LinesField = ({ catalogue }) => {
  const { t } = useTranslation();
  const field = useField('lines');
  const [query, setQuery] = useState('');
  const [limit, setLimit] = useState(PAGE_SIZE);
  // A row stays while its quantity is cleared and typed again.
  const [editedIds, setEditedIds] = useState(() => new Set());

  const quantities = new Map(
    field.value.map(({ itemId, qty }) => [itemId, String(qty)]),
  );
  const setQuantity = (id, value) => {
    setEditedIds(new Set(editedIds).add(id));
    field.onChange(
      [...new Map(quantities).set(id, value)]
        .filter(([, qty]) => qty !== '')
        .map(([itemId, qty]) => ({ itemId, qty })),
    );
  };
  const isInUse = id => quantities.has(id) || editedIds.has(id);

  const matches = matcherFor(query);
  const matchingItems = catalogue.filter(
    ({ id, name, active }) => (active || isInUse(id)) && matches(name),
  );
  const visibleItems = matchingItems.filter(
    ({ id }, index) => index < limit || isInUse(id),
  );

  return (
    <Section icon="format-list-bulleted" title={t('fieldNames.lines')}>
      <Field field={field}>
        <SearchPill
          value={query}
          onChange={setQuery}
          placeholder={t('orders.searchCatalogue')}
        />
      </Field>
      {visibleItems.map(item => (
        <CatalogueRow
          key={item.id}
          item={item}
          value={quantities.get(item.id) ?? ''}
          onChange={value => setQuantity(item.id, value)}
        />
      ))}
      {matchingItems.length === 0 &&
        (query ? <Note>{t('orders.noSuchItem')}</Note> : <EmptyCatalogue />)}
      {visibleItems.length < matchingItems.length && (
        <Button
          small
          kind="plain"
          icon="chevron-down"
          title={t('orders.moreItems', {
            count: matchingItems.length - visibleItems.length,
          })}
          onPress={() => setLimit(limit + 3 * PAGE_SIZE)}
        />
      )}
    </Section>
  );
};
