import { matcherFor } from '@tidyround/domain/text/search';
import { byName } from '@tidyround/domain/text/sorting';
import { useMemo, useState } from 'react';
import { useTranslation } from '../../../Context/Language.js';
import { SearchPill } from '../../../Controls/Lists/SearchPill.js';
import { ShowMore } from '../../../Controls/Lists/ShowMore.js';
import { EmptyState } from '../../../Controls/States.js';
import { useAll } from '../../../Hooks/useRecords.js';
import { useOpen } from '../../../Navigation/useOpen.js';
import { Panel } from '../Controls/Grid.js';
import { SiteItem } from '../Items/SiteItem.js';

const FIRST_SITES = 8;

const findIn = (rows, site) => rows?.find(({ id }) => id === site.id);

/** Every site in use, from the device, with its `figures` when the server gave them. */
export const Sites = ({ figures, scope }) => {
  const { t } = useTranslation();
  const open = useOpen();
  const allSites = useAll('sites');
  const [query, setQuery] = useState('');

  const sites = useMemo(
    () =>
      byName(
        allSites.filter(site => site.active || findIn(figures?.sites, site)),
      ),
    [allSites, figures],
  );
  const matches = matcherFor(query);
  const found = sites.filter(site =>
    matches(site.name, site.clientName, site.addressText),
  );

  const renderItem = site => (
    <SiteItem
      site={site}
      tally={findIn(figures?.sites, site)}
      score={findIn(figures?.quality.sites, site)?.score ?? null}
      onPress={() => open('Site', { ...scope, id: site.id })}
    />
  );
  // Those that the chosen team works at come first.
  const [worked, others] = [true, false].map(hasWork =>
    found.filter(site => Boolean(findIn(figures?.sites, site)) === hasWork),
  );

  return (
    <Panel
      icon="office-building-outline"
      title={t('insights.sites')}
      aside={String(sites.length)}
      empty={sites.length === 0 && t('insights.noSites')}
    >
      {sites.length >= FIRST_SITES && (
        <SearchPill
          value={query}
          onChange={setQuery}
          placeholder={t('insights.searchSites')}
        />
      )}
      <ShowMore
        isDivided
        first={FIRST_SITES}
        items={[...worked, ...others]}
        renderItem={renderItem}
      />
      {found.length === 0 && (
        <EmptyState icon="magnify" message={t('common.noResults')} />
      )}
    </Panel>
  );
};
