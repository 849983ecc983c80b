import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { useTranslation } from '../../Context/Language.js';
import { useIsWide } from '../../Hooks/useIsWide.js';
import { makeStyles } from '../../Themes/makeStyles.js';
import { RADIUS } from '../../Themes/metrics.js';
import { Button } from '../Button.js';
import { Column, Line } from '../Layout.js';
import { Frame } from '../Screen/Screen.js';
import { EmptyState, Loading } from '../States.js';
import { List } from './List.js';
import { SearchPill } from './SearchPill.js';

const FloatingButton = props => {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isAboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <Button
      icon="plus"
      style={[styles.floating, { bottom: 16 + (isAboveTabs ? 0 : bottom) }]}
      {...props}
    />
  );
};

const Nothing = ({ isFiltered, empty, create }) => {
  const { t } = useTranslation();
  const isFilled = useSelector(state => state.records.isFilled);
  if (!isFilled) return <Loading />;
  if (isFiltered) {
    return (
      <EmptyState
        icon="magnify"
        message={t('common.noResults')}
        hint={t('common.noResultsHint')}
      />
    );
  }
  return (
    <EmptyState
      action={
        create && { icon: 'plus', title: create.label, onPress: create.onPress }
      }
      {...empty}
    />
  );
};

/**
 * A List under a header. `search` holds a SearchPill's props, `chips` are its
 * filters, and `create` is `{ title, label, onPress }`: a short and a full name.
 * `views` is a SegmentedControl, which precedes `chips` and has its own row on a phone.
 * `secondaryChips` follow `chips`, in a full-width second row on a wide screen.
 * `side` stands beside the List on a desk, and heads it on a phone.
 * A new `listKey` starts the List again from its top.
 * `children`, when given, take the List's place.
 */
export const ListScreen = ({
  title,
  frame,
  search,
  views,
  chips,
  secondaryChips,
  create,
  empty,
  isFiltered,
  side,
  listKey,
  children,
  ...list
}) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [isSearching, setIsSearching] = useState(false);
  const showsSearch = isSearching || Boolean(search?.value);
  const isNarrowed = isFiltered || Boolean(search?.value);
  const emptyOffersCreate =
    list.items?.length === 0 && !isNarrowed && !children && !side;
  const hasControls = Boolean(views || chips || search || create);

  const searchAction = search && {
    icon: showsSearch ? 'magnify-close' : 'magnify',
    label: t(showsSearch ? 'common.closeSearch' : 'common.search'),
    onPress: () => {
      search.onChange('');
      setIsSearching(!showsSearch);
    },
  };

  const toolbar = isWide ? (
    <Line style={[styles.wideToolbar, !hasControls && styles.emptyToolbar]}>
      <Line fill wrap>
        {views && <View style={styles.wideViews}>{views}</View>}
        {chips}
      </Line>
      {search && <SearchPill {...search} style={styles.wideSearch} />}
      {create && !emptyOffersCreate && <Button small icon="plus" {...create} />}
    </Line>
  ) : (
    <View style={styles.toolbar}>
      {showsSearch && (
        <SearchPill autoFocus {...search} style={styles.search} />
      )}
      {views && <View style={styles.views}>{views}</View>}
      {(chips || secondaryChips) && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}
        >
          {chips}
          {secondaryChips}
        </ScrollView>
      )}
    </View>
  );

  return (
    <Frame title={title} action={isWide ? undefined : searchAction} {...frame}>
      {toolbar}
      {isWide && secondaryChips && (
        <Line wrap style={styles.secondaryChips}>
          {secondaryChips}
        </Line>
      )}
      {children || (
        <View style={styles.panes}>
          {isWide && side && <View style={styles.side}>{side}</View>}
          <Column fill>
            <List
              key={listKey}
              header={!isWide && side}
              {...list}
              empty={
                <Nothing
                  isFiltered={isNarrowed}
                  empty={empty}
                  create={emptyOffersCreate && create}
                />
              }
            />
          </Column>
        </View>
      )}
      {create && !isWide && !emptyOffersCreate && (
        <FloatingButton {...create} />
      )}
    </Frame>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  toolbar: { paddingTop: 12 },
  search: { marginHorizontal: 12, marginBottom: 10 },
  views: { marginHorizontal: 12, marginBottom: 8 },
  wideViews: { minWidth: 320, marginEnd: 8 },
  chips: { flexGrow: 1, gap: 8, paddingHorizontal: 12, paddingBottom: 10 },
  wideToolbar: {
    alignItems: 'flex-start',
    paddingHorizontal: 24,
    paddingTop: 20,
    paddingBottom: 16,
  },
  emptyToolbar: { paddingBottom: 0 },
  secondaryChips: { marginTop: -8, paddingHorizontal: 24, paddingBottom: 16 },
  // Its border makes the pill 2 points taller than the buttons beside it.
  wideSearch: { width: 260, marginVertical: -1 },
  panes: { flex: 1, flexDirection: 'row' },
  side: { width: 384, paddingStart: 24 },
  floating: {
    position: 'absolute',
    end: 16,
    paddingHorizontal: 20,
    borderRadius: RADIUS.round,
    // Separates it from a solid button that scrolls beneath it.
    borderWidth: 1,
    borderColor: colors.card,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
}));
