import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchPill } from '../../../Controls/Lists/SearchPill.js';
import { Sheet } from '../../../Controls/Sheets/Sheet.js';
import { EmptyState } from '../../../Controls/States.js';
import { Text } from '../../../Controls/Text.js';
import { OfferRow } from './OfferRow.js';
import { useCover } from './useCover.js';

const SHOWN = 7;

export const OffersSheet = ({ absentee, visits, onClose }) => {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(null);
  const query = useDeferredValue(typed ?? '');
  const { offers, give } = useCover({ absentee, visits, enough: SHOWN, query });
  const count = visits.length;

  return (
    <Sheet title={t('cover.whoTakes', { count })} onClose={onClose}>
      <Text variant="secondary">{t('cover.onlyThoseDays')}</Text>
      {(offers.length >= SHOWN || typed !== null) && (
        <SearchPill value={typed ?? ''} onChange={setTyped} />
      )}
      {offers.slice(0, SHOWN).map(offer => (
        <OfferRow
          key={offer.user.id}
          offer={offer}
          total={count}
          onPress={async () => (await give(offer)) && onClose()}
        />
      ))}
      {offers.length === 0 && (
        <EmptyState
          icon="account-search-outline"
          message={t(query ? 'common.noResults' : 'cover.nobody')}
        />
      )}
    </Sheet>
  );
};
