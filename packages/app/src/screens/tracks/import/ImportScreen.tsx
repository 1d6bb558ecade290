import { MAX_TRACK_FILE_SIZE_MB } from "@slipface/shared/trackFiles";
import { router, useLocalSearchParams } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  EmptyState,
  Notice,
  ProgressBar,
  Section,
  Text,
  type ButtonProps,
} from "../../../components/ui";
import { useAppStore } from "../../../hooks/useAppStore";
import { useServices } from "../../../hooks/useServices";
import { navigateBack } from "../../../navigation/navigate";
import { isFileUri } from "../../../services/tracks/fileNames";
import {
  clearImportJob,
  importTrackFile,
  startImportFromPicker,
} from "../../../services/tracks/importTrackFile";
import type { ImportFailure } from "../../../stores/trackStore";
import { FileCard } from "./FileCard";
import { ImportFrame } from "./ImportFrame";
import { ImportResult } from "./ImportResult";

function useCancelAction(): ButtonProps {
  const { t } = useTranslation();
  const services = useServices();
  return {
    label: t("common.cancel"),
    variant: "secondary",
    onPress() {
      clearImportJob(services);
      navigateBack();
    },
  };
}

/** Any app or web page can open this route, so nothing is read before the rider agrees. */
function ImportConfirmation({ uri }: { uri: string }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const file = services.devices.files.getFile(uri);

  function handleImport(): void {
    void importTrackFile(services, file);
    router.setParams({ uri: undefined });
  }

  return (
    <ImportFrame
      actions={[
        { label: t("tracks.import.title"), icon: "tray-arrow-down", onPress: handleImport },
        useCancelAction(),
      ]}
    >
      <FileCard fileName={file.name}>
        <Text color="mutedText">{t("tracks.import.confirmMessage")}</Text>
      </FileCard>
    </ImportFrame>
  );
}

function ImportProgress({ fileName, fraction }: { fileName: string; fraction: number }): ReactNode {
  const { t } = useTranslation();
  const percent = t("tracks.import.percent", { percent: Math.round(fraction * 100) });
  return (
    <ImportFrame actions={[useCancelAction()]}>
      <FileCard fileName={fileName}>
        <Section
          title={t("tracks.import.running")}
          trailing={
            <Text aria-hidden variant="heading">
              {percent}
            </Text>
          }
        >
          <ProgressBar fraction={fraction} label={t("tracks.import.running")} />
        </Section>
        <Text variant="caption" color="mutedText">
          {t("tracks.import.runningMessage")}
        </Text>
      </FileCard>
    </ImportFrame>
  );
}

function ImportError({
  fileName,
  failure: { code, lineNumber },
}: {
  fileName: string;
  failure: ImportFailure;
}): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  return (
    <ImportFrame
      actions={[
        {
          label: t("tracks.import.chooseAnother"),
          onPress: () => void startImportFromPicker(services),
        },
      ]}
    >
      <Notice
        isAlert
        tone="dangerTint"
        title={t(`tracks.import.errors.${code}.title`, { maxSizeMb: MAX_TRACK_FILE_SIZE_MB })}
        message={t(`tracks.import.errors.${code}.message`, { lineNumber: lineNumber ?? "" })}
      />
      <FileCard fileName={fileName}>
        <Text color="mutedText">{t("tracks.import.nothingImported")}</Text>
      </FileCard>
    </ImportFrame>
  );
}

export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { uri } = useLocalSearchParams();
  const job = useAppStore("tracks", (state) => state.importJob);
  // Leaving the screen cancels an import that is still running.
  useEffect(() => () => clearImportJob(services), [services]);

  if (typeof uri === "string" && isFileUri(uri)) return <ImportConfirmation uri={uri} />;
  if (job?.status === "running") return <ImportProgress {...job} />;
  if (job?.status === "completed") return <ImportResult {...job} />;
  if (job?.status === "failed") return <ImportError {...job} />;
  return (
    <ImportFrame
      actions={[
        {
          label: t("tracks.import.chooseFile"),
          onPress: () => void startImportFromPicker(services),
        },
      ]}
    >
      <EmptyState
        icon="tray-arrow-down"
        title={t("tracks.import.idleTitle")}
        message={t("tracks.import.idleMessage")}
      />
    </ImportFrame>
  );
}
