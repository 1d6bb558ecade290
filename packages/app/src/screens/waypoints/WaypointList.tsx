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
import { EmptyState } from "../../components/ui";
import { useLayout } from "../../hooks/useLayout";
import {
  filterWaypoints,
  sortWaypoints,
  WAYPOINT_ORDERS,
  type WaypointOrder,
} from "../../services/waypoints/waypointQueries";
import { WaypointRow } from "./WaypointRow";

function renderRow({ item }: { item: Waypoint }): ReactElement {
  return <WaypointRow waypoint={item} />;
}

export function WaypointList({ waypoints }: { waypoints: readonly Waypoint[] }): ReactNode {
  const { t } = useTranslation();
  const { isShort } = useLayout();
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

  return (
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
}
