import { searchPlaces, type Place } from "@slipface/catalog";
import { router } from "expo-router";
import { useMemo, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { Screen } from "../../components/layout";
import { Button, EmptyState } from "../../components/ui";
import { useLayout } from "../../hooks/useLayout";
import { OverlayFontScale } from "../../providers/ThemeProvider";
import { SPACING, TOUCH_SIZE } from "../../theme/tokens";
import { ListStatus } from "./ListStatus";
import { PlaceRow } from "./PlaceRow";
import { PlacesMap } from "./PlacesMap";
import { PlaceTabBar } from "./PlaceTabBar";
import { listTabPlaces, type PlaceTab } from "./placeTabs";
import { SearchField } from "./SearchField";
import { SearchSummary } from "./SearchSummary";
import { useSortOrder } from "./useSortOrder";

const INITIAL_ROW_COUNT = 7;

export function PlacesScreen(): ReactNode {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  const listRef = useRef<FlatList<Place>>(null);
  const [tab, setTab] = useState<PlaceTab>("essentials");
  const [query, setQuery] = useState("");
  const { sortFix, isOutdated, refreshOrder, lockOrder } = useSortOrder();
  const isSearching = query.trim() !== "";
  const places = useMemo(
    () => (isSearching ? searchPlaces(query) : listTabPlaces(tab, sortFix)),
    [isSearching, query, sortFix, tab],
  );

  function scrollToTop(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    scrollToTop();
  }

  function sortList(): void {
    refreshOrder();
    scrollToTop();
  }

  function selectTab(nextTab: PlaceTab): void {
    setTab(nextTab);
    sortList();
  }

  // On a short screen the filters scroll away with the list; pinned, they would leave room for one row.
  const filters = (
    <OverlayFontScale>
      <SearchField query={query} onChange={changeQuery} />
      {isSearching ? (
        <SearchSummary matchCount={places.length} />
      ) : (
        <PlaceTabBar selectedTab={tab} onSelect={selectTab} />
      )}
    </OverlayFontScale>
  );

  return (
    <Screen
      title={t("common.tabs.places")}
      hasBackButton={false}
      isScrollable={false}
      headerTrailing={
        <Button
          variant="secondary"
          size="regular"
          icon="map-marker-multiple-outline"
          label={t("places.myWaypoints")}
          onPress={() => router.navigate("/waypoints")}
        />
      }
      sideMap={<PlacesMap places={places} />}
    >
      {!isShort && filters}
      {/* FlashList would recycle the rows out of focus order on each new sort. */}
      <FlatList
        ref={listRef}
        data={places}
        keyExtractor={(place) => place.id}
        renderItem={({ item }) => (
          <PlaceRow place={item} isCategoryVisible={isSearching || tab === "services"} />
        )}
        ListHeaderComponent={isShort ? filters : undefined}
        ListEmptyComponent={
          <EmptyState
            icon="map-search-outline"
            title={t("places.search.emptyTitle")}
            message={t("places.search.emptyMessage")}
          />
        }
        // Every mounted row follows the fix, so mount only half a screen beyond the visible rows.
        windowSize={2}
        initialNumToRender={INITIAL_ROW_COUNT}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onTouchStart={lockOrder}
        contentContainerStyle={styles.list}
      />
      {places.length > 0 && (
        <ListStatus
          canSort={isOutdated && !isSearching && tab !== "essentials"}
          onSort={sortList}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The last row can scroll clear of ListStatus.
  list: { paddingBottom: TOUCH_SIZE.regular + SPACING.xl },
});
