import type { ReactNode } from "react";
import { OverlayFontScale } from "../../providers/ThemeProvider";
import { SearchField } from "./SearchField";
import { SearchSummary } from "./SearchSummary";
import { UnderlinedTabs } from "./UnderlinedTabs";
import type { ListControls } from "./useListControls";

interface ListFiltersProps<Tab> {
  controls: ListControls<Tab>;
  tabs: readonly Tab[];
  getTabLabel: (tab: Tab) => string;
  searchLabel: string;
  searchSummary: string;
}

/** A search field above tabs. */
export function ListFilters<Tab extends string>({
  controls: { tab, query, isSearching, selectTab, changeQuery },
  tabs,
  getTabLabel,
  searchLabel,
  searchSummary,
}: ListFiltersProps<Tab>): ReactNode {
  return (
    <OverlayFontScale>
      <SearchField label={searchLabel} query={query} onChange={changeQuery} />
      {isSearching ? (
        <SearchSummary summary={searchSummary} />
      ) : (
        <UnderlinedTabs tabs={tabs} selectedTab={tab} getLabel={getTabLabel} onSelect={selectTab} />
      )}
    </OverlayFontScale>
  );
}
