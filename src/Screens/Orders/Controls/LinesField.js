import { quantity, typedQuantity } from '@tidyround/domain/orders/lines';
import { matcherFor } from '@tidyround/domain/text/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../Controls/Button.js';
import { Section } from '../../../Controls/Card.js';
import { Field, FieldError, useField } from '../../../Controls/Forms/Field.js';
import { Column, Divider, Line } from '../../../Controls/Layout.js';
import { SearchPill } from '../../../Controls/Lists/SearchPill.js';
import { Note } from '../../../Controls/Note.js';
import { Text } from '../../../Controls/Text.js';
import { Stepper } from './Stepper.js';

const PAGE = 8;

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

/** The form's `lines`, chosen from `catalogue` with steppers. */
export const LinesField = ({ catalogue }) => {
  const { t } = useTranslation();
  const field = useField('lines');
  const [query, setQuery] = useState('');
  const [limit, setLimit] = useState(PAGE);

  const quantities = new Map(
    field.value.map(({ itemId, qty }) => [itemId, String(qty)]),
  );
  const change = (id, value) =>
    field.onChange(
      [...new Map(quantities).set(id, value)]
        .filter(([, qty]) => qty !== '')
        .map(([itemId, qty]) => ({ itemId, qty })),
    );

  const matches = matcherFor(query);
  const found = catalogue.filter(
    ({ id, name, active }) => (active || quantities.has(id)) && matches(name),
  );
  const shown = found.filter(({ id }, at) => at < limit || quantities.has(id));

  return (
    <Section icon="format-list-bulleted" title={t('fieldNames.lines')}>
      <Field field={field}>
        <SearchPill
          value={query}
          onChange={setQuery}
          placeholder={t('orders.searchCatalogue')}
        />
      </Field>
      {shown.map(item => (
        <CatalogueRow
          key={item.id}
          item={item}
          value={quantities.get(item.id) ?? ''}
          onChange={value => change(item.id, value)}
        />
      ))}
      {found.length === 0 && (
        <Note>{t(query ? 'orders.noSuchItem' : 'orders.emptyCatalogue')}</Note>
      )}
      {shown.length < found.length && (
        <Button
          small
          kind="plain"
          icon="chevron-down"
          title={t('orders.moreItems', { count: found.length - shown.length })}
          onPress={() => setLimit(limit + 3 * PAGE)}
        />
      )}
    </Section>
  );
};
