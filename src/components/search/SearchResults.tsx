import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { useCatalogue } from '../../hooks/useCatalogue';
import { useOpenRouteOnMap } from '../../hooks/useOpenRoute';
import { useSearchItems, type SearchItem } from '../../hooks/useSearchItems';
import type { TransitMode } from '../../models/api';
import { searchRoutes } from '../../services/search/searchRoutes';
import { SectionTitle } from '../common/Card';
import { CardRow, LIST_DRAW_DISTANCE } from '../common/CardRow';
import { EmptyState } from '../common/EmptyState';
import { SearchResultRow } from './SearchResultRow';

interface SearchResultsProps {
  query: string;
  mode: TransitMode | null;
  onQueryChange: (query: string) => void;
  onModeChange: (mode: TransitMode | null) => void;
}

function NoResults({ query, mode, onQueryChange, onModeChange }: SearchResultsProps) {
  const { t } = useTranslation();
  const otherModeCount = searchRoutes(useCatalogue(), query).length;
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      {mode !== null && otherModeCount > 0 ? (
        <EmptyState
          icon="filter"
          title={t('search.noResultsInMode', { mode: t(`common.mode.${mode}`) })}
          message={t('search.otherModes', { count: otherModeCount })}
          action={{ label: t('search.showAllModes'), onPress: () => onModeChange(null) }}
        />
      ) : (
        <EmptyState
          icon="search"
          title={t('search.noResults', { query: query.trim() })}
          message={t('search.noResultsHint')}
          action={{ label: t('search.showAllRoutes'), onPress: () => onQueryChange('') }}
        />
      )}
    </ScrollView>
  );
}

export const SearchResults = memo(function SearchResults(props: SearchResultsProps) {
  const { query, mode } = props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const openRouteOnMap = useOpenRouteOnMap();
  const items = useSearchItems(query, mode);
  const listRef = useRef<FlashListRef<SearchItem>>(null);

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [mode, query]);

  const renderItem = useCallback(
    ({ item, index }: ListRenderItemInfo<SearchItem>) =>
      item.type === 'title' ? (
        <View style={[styles.title, index > 0 && styles.laterTitle]}>
          <SectionTitle title={t(`search.section.${item.section}`, { count: item.routeCount })} />
        </View>
      ) : (
        <CardRow isFirst={item.isFirst} isLast={item.isLast}>
          <SearchResultRow route={item.route} onPress={openRouteOnMap} />
        </CardRow>
      ),
    [openRouteOnMap, t],
  );

  if (items.length === 0) return <NoResults {...props} />;
  return (
    <FlashList
      ref={listRef}
      aria-label={t('search.list')}
      data={items}
      renderItem={renderItem}
      drawDistance={LIST_DRAW_DISTANCE}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: spacing.md,
        paddingBottom: insets.bottom + spacing.md,
      }}
    />
  );
});

const styles = StyleSheet.create({
  title: { paddingBottom: spacing.sm },
  laterTitle: { paddingTop: spacing.sm },
});
