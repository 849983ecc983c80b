import { useNavigation } from '@react-navigation/native';
import { formatAddress } from '@tidyround/domain/sites/address';
import {
  buildDirectory,
  searchDirectory,
} from '@tidyround/domain/text/directory';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useTranslation } from '../../Context/Language.js';
import { useMe, useRecord, useRecordSelector } from '../../Hooks/useRecords.js';
import { PAGE_NAMES } from '../../Navigation/useOpenPage.js';
import { Avatar } from '../Avatar.js';
import { SearchPill } from '../Lists/SearchPill.js';
import { Row } from '../Row.js';
import { Sheet } from '../Sheets/Sheet.js';
import { EmptyState } from '../States.js';
import { joinLabels } from '../Text.js';

const PersonResult = ({ user, onPress }) => {
  const { t } = useTranslation();
  const team = useRecord('teams', user.teamId);
  return (
    <Row
      leading={<Avatar name={user.displayName} size={38} />}
      title={user.displayName}
      subtitle={joinLabels(
        user.role && t(`roles.${user.role}`),
        team?.name,
        user.staffNumber,
        !user.active && t('admin.states.disabled'),
      )}
      onPress={onPress}
    />
  );
};

const SiteResult = ({ site, onPress }) => {
  const { t } = useTranslation();
  return (
    <Row
      icon="office-building-outline"
      title={site.name}
      subtitle={joinLabels(
        site.clientName,
        formatAddress(site),
        !site.active && t('admin.states.archived'),
      )}
      onPress={onPress}
    />
  );
};

/** Finds people, and sites by their name, client or address. Enter opens the first result. */
export const SearchSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const directory = useRecordSelector(buildDirectory, useMe());
  const results = searchDirectory(directory, query);

  const openResult = ({ entity, record }) => {
    onClose();
    navigation.push(PAGE_NAMES[entity], { id: record.id });
  };

  const openFirstResult = () => {
    if (results.length > 0) openResult(results[0]);
  };

  const renderResult = ({ item }) =>
    item.entity === 'users' ? (
      <PersonResult user={item.record} onPress={() => openResult(item)} />
    ) : (
      <SiteResult site={item.record} onPress={() => openResult(item)} />
    );

  return (
    <Sheet title={t('common.search')} onClose={onClose} hasOwnScroll>
      <SearchPill
        autoFocus
        placeholder={t('pages.search')}
        value={query}
        onChange={setQuery}
        onSubmitEditing={openFirstResult}
      />
      <FlatList
        data={results}
        keyExtractor={({ record }) => record.id}
        renderItem={renderResult}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.results}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            message={t(query ? 'common.noResults' : 'pages.search')}
            hint={t('pages.searchHint')}
          />
        }
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  // A fixed height keeps the sheet still while the results change.
  list: { height: 400 },
  results: { gap: 10, paddingTop: 6 },
});
