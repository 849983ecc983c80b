import {
  repeatOf,
  typedQuantity,
  usualFirst,
} from '@tidyround/domain/orders/lines';
import { NOTE_LENGTH, createOrder } from '@tidyround/domain/orders/orders';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../Controls/Forms/FormScreen.js';
import { SiteField } from '../../Controls/Forms/PlaceFields.js';
import { TextField } from '../../Controls/Forms/TextField.js';
import { Note } from '../../Controls/Note.js';
import { Text } from '../../Controls/Text.js';
import { useRecordForm } from '../../Hooks/useRecordForm.js';
import { useAll, useRecords } from '../../Hooks/useRecords.js';
import { LinesField } from './Controls/LinesField.js';
import { RepeatCard } from './Controls/RepeatCard.js';
import { useMyOrders } from './useMyOrders.js';

const toFields = ({ lines, ...values }) => ({
  ...values,
  lines: lines.map(({ itemId, qty }) => ({ itemId, qty: typedQuantity(qty) })),
});

export const OrderFormScreen = ({ route }) => {
  const { t } = useTranslation();
  const { repeatId, siteId = null } = route.params ?? {};
  const records = useRecords();
  const items = useAll('catalogue-items');
  const myOrders = useMyOrders();
  const [model, setModel] = useState(() => records.get('orders', repeatId));
  const repeated = model && repeatOf(model, records);

  const form = useRecordForm({
    create: createOrder,
    blank: { siteId, lines: [], note: '', ...repeated },
    toFields,
    draftName: repeatId ?? 'new',
    savedMessage: t('orders.saved'),
  });
  const count = form.watch('lines').length;
  const catalogue = useMemo(
    () => usualFirst(items, model ? [model, ...myOrders] : myOrders),
    [items, model, myOrders],
  );

  const repeatLast = () => {
    setModel(myOrders[0]);
    Object.entries(repeatOf(myOrders[0], records)).forEach(field =>
      form.setValue(...field),
    );
    form.clearErrors();
  };

  return (
    <FormScreen
      form={form}
      title={t('orders.new')}
      saveTitle={t('orders.send')}
      footerStart={
        count > 0 && <Text variant="label">{t('orders.items', { count })}</Text>
      }
    >
      {myOrders.length > 0 && !repeatId && (
        <RepeatCard order={myOrders[0]} onPress={repeatLast} />
      )}
      {repeated?.lines.length < model?.lines.length && (
        <Note tone="warning">{t('orders.someLeftOut')}</Note>
      )}
      <SiteField isRequired />
      <LinesField catalogue={catalogue} />
      <TextField
        name="note"
        icon="text"
        label={t('fieldNames.note')}
        placeholder={t('orders.noteHint')}
        limit={NOTE_LENGTH}
        multiline
      />
    </FormScreen>
  );
};
