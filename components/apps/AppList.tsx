import { FlashList, type FlashListRef } from '@shopify/flash-list';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState, SearchField, WhileFocused } from '@/components/ui';
import { SPACING } from '@/constants/design';
import { searchApps, type IndexedApp } from '@/lib/apps/search';
import type { InstalledApp } from '@/types/appRule';

import { AppListHeader } from './AppListHeader';
import { AppModeSheet } from './AppModeSheet';
import { AppRow } from './AppRow';

export function AppList({ appIndex }: { appIndex: IndexedApp[] }): ReactElement {
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<IndexedApp>>(null);
  const [query, setQuery] = useState('');
  const [selectedApp, setSelectedApp] = useState<InstalledApp | null>(null);
  const apps = useMemo(() => searchApps(appIndex, query), [appIndex, query]);
  const isSearching = query.trim() !== '';

  function updateQuery(text: string): void {
    setQuery(text);
    listRef.current?.scrollToTop();
  }

  const emptyState = isSearching ? (
    <EmptyState
      icon={SearchX}
      title="No matching apps"
      message="Try a shorter part of the name."
      action={{ label: 'Show all apps', onPress: () => updateQuery('') }}
    />
  ) : (
    <EmptyState
      icon={LayoutGrid}
      title="No apps found"
      message="Apps appear here once you install them."
    />
  );

  return (
    <>
      <View style={styles.search}>
        <SearchField label="Search apps" value={query} onChangeText={updateQuery} />
      </View>
      <WhileFocused>
        <FlashList
          ref={listRef}
          role="list"
          aria-label="Apps"
          data={apps}
          keyExtractor={(app) => app.packageId}
          renderItem={({ item, index }) => (
            <AppRow
              app={item}
              isFirst={index === 0}
              isLast={index === apps.length - 1}
              onOpenModes={setSelectedApp}
            />
          )}
          // Without the header, the results fit above the keyboard.
          ListHeaderComponent={isSearching ? null : AppListHeader}
          ListEmptyComponent={<View style={styles.emptyState}>{emptyState}</View>}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          // The default would scroll to keep a row in position while the results change.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
        />
      </WhileFocused>
      {selectedApp && <AppModeSheet app={selectedApp} onClose={() => setSelectedApp(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg, paddingBottom: SPACING.md },
  emptyState: { paddingTop: SPACING.lg },
});
