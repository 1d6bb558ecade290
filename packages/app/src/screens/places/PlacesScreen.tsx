import { searchPlaces, type Place } from "@slipface/catalog";
import { router } from "expo-router";
import { useMemo, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import {
  LIST_STATUS_CLEARANCE,
  ListFilters,
  ListStatus,
  useListControls,
} from "../../components/distanceList";
import { Screen } from "../../components/layout";
import { Button, EmptyState } from "../../components/ui";
import { useLayout } from "../../hooks/useLayout";
import { PlaceRow } from "./PlaceRow";
import { PlacesMap } from "./PlacesMap";
import { listTabPlaces, PLACE_TABS, type PlaceTab } from "./placeTabs";

const INITIAL_ROW_COUNT = 7;

export function PlacesScreen(): ReactNode {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  const listRef = useRef<FlatList<Place>>(null);
  const controls = useListControls<PlaceTab>("essentials", listRef);
  const { tab, query, isSearching, sortFix } = controls;
  const places = useMemo(
    () => (isSearching ? searchPlaces(query) : listTabPlaces(tab, sortFix)),
    [isSearching, query, sortFix, tab],
  );

  // On a short screen the filters scroll away with the list; pinned, they would leave room for one row.
  const filters = (
    <ListFilters
      controls={controls}
      tabs={PLACE_TABS}
      getTabLabel={(name) => t(`places.tabs.${name}`)}
      searchLabel={t("places.search.label")}
      searchSummary={t("places.search.matchCount", { count: places.length })}
    />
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
        onTouchStart={controls.lockOrder}
        contentContainerStyle={{ paddingBottom: LIST_STATUS_CLEARANCE }}
      />
      {places.length > 0 && (
        <ListStatus
          canSort={controls.isOrderOutdated && !isSearching && tab !== "essentials"}
          onSort={controls.sortList}
        />
      )}
    </Screen>
  );
}
