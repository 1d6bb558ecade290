import { FlashList, type FlashListRef } from "@shopify/flash-list";
import type { Waypoint } from "@slipface/shared/schemas";
import { useMemo, useRef, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  LIST_STATUS_CLEARANCE,
  ListFilters,
  ListStatus,
  useListControls,
} from "../../components/distanceList";
import { Screen } from "../../components/layout";
import { RiderCenteredMap } from "../../components/map/ActivityMap";
import { EmptyState } from "../../components/ui";
import { useAppStore } from "../../hooks/useAppStore";
import { useLayout } from "../../hooks/useLayout";
import {
  filterWaypoints,
  sortWaypoints,
  WAYPOINT_ORDERS,
  type WaypointOrder,
} from "../../services/waypoints/waypointQueries";
import { AddWaypointButtons } from "./AddWaypointButtons";
import { WaypointRow } from "./WaypointRow";

function renderRow({ item }: { item: Waypoint }): ReactElement {
  return <WaypointRow waypoint={item} />;
}

export function WaypointsScreen(): ReactNode {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  const waypoints = useAppStore("waypoints", (state) => state.waypoints);
  const listRef = useRef<FlashListRef<Waypoint>>(null);
  const controls = useListControls<WaypointOrder>("newest", listRef);
  const { tab: order, query, sortFix } = controls;
  const sortedWaypoints = useMemo(
    () => sortWaypoints(waypoints, order, sortFix),
    [order, sortFix, waypoints],
  );
  const matches = useMemo(() => filterWaypoints(sortedWaypoints, query), [query, sortedWaypoints]);

  const filters = (
    <ListFilters
      controls={controls}
      tabs={WAYPOINT_ORDERS}
      getTabLabel={(name) => t(`waypoints.orders.${name}`)}
      searchLabel={t("waypoints.search.label")}
      searchSummary={t("waypoints.search.matchCount", { count: matches.length })}
    />
  );

  const list = (
    <>
      {!isShort && filters}
      <FlashList
        ref={listRef}
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={renderRow}
        ListHeaderComponent={isShort ? filters : undefined}
        ListEmptyComponent={
          <EmptyState
            icon="map-search-outline"
            title={t("waypoints.search.emptyTitle")}
            message={t("waypoints.search.emptyMessage")}
          />
        }
        // A new waypoint is inserted first, and must not be placed above the visible rows.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onTouchStart={controls.lockOrder}
        contentContainerStyle={{ paddingBottom: LIST_STATUS_CLEARANCE }}
      />
      {matches.length > 0 && (
        <ListStatus
          canSort={controls.isOrderOutdated && order === "nearest"}
          onSort={controls.sortList}
        />
      )}
    </>
  );

  const isEmpty = waypoints.length === 0;
  return (
    <Screen
      title={t("waypoints.listTitle")}
      isScrollable={isEmpty}
      sideMap={<RiderCenteredMap />}
      // Above the keyboard of a small phone, the buttons would leave no room for the matches.
      footer={controls.isSearching && !isEmpty ? undefined : <AddWaypointButtons />}
    >
      {isEmpty ? (
        <EmptyState
          icon="map-marker-plus-outline"
          title={t("waypoints.emptyTitle")}
          message={t("waypoints.emptyMessage")}
        />
      ) : (
        list
      )}
    </Screen>
  );
}
