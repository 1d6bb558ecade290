import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatter } from "../../hooks/useFormatter";
import { useServices } from "../../hooks/useServices";
import { DividedList, ListRow, Section, Text } from "../ui";

/** What the bundled basemap is: its kind, sources, dates, resolution and credits. */
export function BasemapDescription(): ReactNode {
  const { t } = useTranslation();
  const { formatLength } = useFormatter();
  const { kind, resolutionM, sources } = useServices().config.basemap;
  return (
    <Section title={t("map.basemap.title")}>
      <Text>{t(`map.basemap.${kind}`, { resolution: formatLength(resolutionM).text })}</Text>
      <Text>{t("map.basemap.dunesMove")}</Text>
      <DividedList>
        {sources.map((source) => (
          <ListRow
            key={`${source.name},${source.resolutionM}`}
            title={source.name}
            subtitle={t("map.basemap.source", {
              date: source.acquired ?? t("map.basemap.undated"),
              resolution: formatLength(source.resolutionM).text,
              credit: source.credit ?? "",
            }).trim()}
          />
        ))}
      </DividedList>
    </Section>
  );
}
