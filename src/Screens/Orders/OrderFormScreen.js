import { typedQuantity, usualFirst } from '@tidyround/domain/orders/lines';
import { NOTE_LENGTH, createOrder } from '@tidyround/domain/orders/orders';
import { useMemo, useState } from 'react';
import { useStore } from 'react-redux';
import { useTranslation } from '../../Context/Language.js';
import { FormScreen } from '../../Controls/Forms/FormScreen.js';
import { SiteField } from '../../Controls/Forms/PlaceFields.js';
import { TextField } from '../../Controls/Forms/TextField.js';
import { Note } from '../../Controls/Note.js';
import { Text } from '../../Controls/Text.js';
import { useCurrentSiteId } from '../../Hooks/useCurrentSiteId.js';
import { useRecordForm } from '../../Hooks/useRecordForm.js';
import {
  useAll,
  useMe,
  useRecord,
  useRecordSelector,
} from '../../Hooks/useRecords.js';
import { selectRecords } from '../../Redux/selectors.js';
import { LinesField } from './Controls/LinesField.js';
import { RepeatCard } from './Controls/RepeatCard.js';
import { selectOwnOrders, selectRepeatedFields } from './selectors.js';

const toFields = ({ lines, ...values }) => ({
  ...values,
  lines: lines.map(({ itemId, qty }) => ({ itemId, qty: typedQuantity(qty) })),
});

export const OrderFormScreen = ({ route }) => {
  const { t } = useTranslation();
  const { repeatId } = route.params ?? {};
  const currentSiteId = useCurrentSiteId();
  const store = useStore();
  const items = useAll('catalogue-items');
  const myOrders = useRecordSelector(selectOwnOrders, useMe().id);
  const [sourceOrder, setSourceOrder] = useState(useRecord('orders', repeatId));
  const repeated = useRecordSelector(selectRepeatedFields, sourceOrder);

  const form = useRecordForm({
    create: createOrder,
    blank: { siteId: currentSiteId, lines: [], note: '', ...repeated },
    toFields,
    draftName: repeatId ?? 'new',
    savedMessage: t('orders.saved'),
  });
  const lineCount = form.watch('lines').length;
  const catalogue = useMemo(
    () =>
      usualFirst(items, sourceOrder ? [sourceOrder, ...myOrders] : myOrders),
    [items, sourceOrder, myOrders],
  );

  // A site and quantities that are already entered take precedence over the repeated ones.
  const repeatLastOrder = () => {
    const [lastOrder] = myOrders;
    const { siteId, lines } = selectRepeatedFields(
      selectRecords(store.getState()),
      lastOrder,
    );
    const enteredLines = form.getValues('lines');
    const enteredIds = enteredLines.map(({ itemId }) => itemId);
    const addedLines = lines.filter(
      ({ itemId }) => !enteredIds.includes(itemId),
    );
    setSourceOrder(lastOrder);
    form.setValue('siteId', form.getValues('siteId') ?? siteId ?? null);
    form.setValue('lines', [...enteredLines, ...addedLines]);
    form.clearErrors();
  };

  return (
    <FormScreen
      form={form}
      title={t('orders.new')}
      saveTitle={t('orders.send')}
      footerStart={
        lineCount > 0 && (
          <Text variant="label">{t('orders.items', { count: lineCount })}</Text>
        )
      }
    >
      {myOrders.length > 0 && !repeatId && (
        <RepeatCard order={myOrders[0]} onPress={repeatLastOrder} />
      )}
      {repeated?.lines.length < sourceOrder?.lines.length && (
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
