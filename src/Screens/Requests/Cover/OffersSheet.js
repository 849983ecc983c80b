import { useState } from 'react';
import { useTranslation } from '../../../Context/Language.js';
import { SearchPill } from '../../../Controls/Lists/SearchPill.js';
import { Sheet } from '../../../Controls/Sheets/Sheet.js';
import { EmptyState } from '../../../Controls/States.js';
import { Text } from '../../../Controls/Text.js';
import { OfferRow } from './OfferRow.js';
import { useCover } from './useCover.js';

const MAX_OFFERS = 7;

export const OffersSheet = ({ absentee, visits, onClose }) => {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState(null);
  const query = searchText ?? '';
  const { offers, acceptOffer } = useCover({
    absentee,
    visits,
    limit: MAX_OFFERS,
    query,
  });
  const count = visits.length;

  return (
    <Sheet title={t('cover.whoTakes', { count })} onClose={onClose}>
      <Text variant="secondary">{t('cover.onlyThoseDays')}</Text>
      {(offers.length >= MAX_OFFERS || searchText !== null) && (
        <SearchPill value={searchText ?? ''} onChange={setSearchText} />
      )}
      {offers.slice(0, MAX_OFFERS).map(offer => (
        <OfferRow
          key={offer.user.id}
          offer={offer}
          total={count}
          onPress={async () => (await acceptOffer(offer)) && onClose()}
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
