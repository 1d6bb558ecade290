import type { LocationFix } from "@slipface/shared/location";
import { useState, type RefObject } from "react";
import { useSortOrder } from "./useSortOrder";

interface ScrollableList {
  scrollToOffset: (options: { offset: number; animated: boolean }) => void;
}

export interface ListControls<Tab> {
  tab: Tab;
  query: string;
  isSearching: boolean;
  /** The fix to sort by distance from. */
  sortFix: LocationFix | null;
  /** True when the rider is no longer at `sortFix`. */
  isOrderOutdated: boolean;
  selectTab: (tab: Tab) => void;
  changeQuery: (query: string) => void;
  sortList: () => void;
  /** Call it when the rider touches the list. */
  lockOrder: () => void;
}

/** Holds the tab, query and order of a list, and scrolls it to the top when the rider changes one. */
export function useListControls<Tab>(
  initialTab: Tab,
  listRef: RefObject<ScrollableList | null>,
): ListControls<Tab> {
  const [tab, setTab] = useState(initialTab);
  const [query, setQuery] = useState("");
  const { sortFix, isOutdated, refreshOrder, lockOrder } = useSortOrder();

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

  function selectTab(nextTab: Tab): void {
    setTab(nextTab);
    sortList();
  }

  return {
    tab,
    query,
    isSearching: query.trim() !== "",
    sortFix,
    isOrderOutdated: isOutdated,
    selectTab,
    changeQuery,
    sortList,
    lockOrder,
  };
}
