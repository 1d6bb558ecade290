import { describeQueryError, parseShareQuery } from "@slipface/shared/shareLinks";
import { useRoute } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../components/layout";
import { Button, EmptyState } from "../../components/ui";
import { navigateToMap } from "../../navigation/navigate";
import { SpotDetail } from "./SpotDetail";

/** Reads the route itself: useLocalSearchParams decodes a second time, turning "%41" in a name into "A". */
function useRouteQuery(): URLSearchParams {
  const query = new URLSearchParams();
  for (const [name, values] of Object.entries<unknown>({ ...useRoute().params })) {
    for (const value of [values].flat()) {
      if (typeof value === "string") query.append(name, value);
    }
  }
  return query;
}

/** Opens a share link. The link holds the whole spot, so this needs no signal. */
export function SharedSpotScreen(): ReactNode {
  const { t } = useTranslation();
  const spot = parseShareQuery(useRouteQuery());
  if (spot.success) return <SpotDetail spot={spot.data} />;
  return (
    <Screen title={t("sharing.title")}>
      <EmptyState
        icon="link-variant-off"
        title={t("sharing.invalidTitle")}
        message={t("sharing.invalidMessage", { cause: describeQueryError(spot.error) })}
      >
        <Button label={t("common.openMap")} onPress={navigateToMap} />
      </EmptyState>
    </Screen>
  );
}
