import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useAppStore } from "../../hooks/useAppStore";
import { useFix } from "../../hooks/useFix";
import { useFormatter } from "../../hooks/useFormatter";
import { useServices } from "../../hooks/useServices";
import { useTheme } from "../../providers/ThemeProvider";
import { acceptCurrentFix, cancelPositionRequest } from "../../services/location/requestPosition";
import { Dialog, type ButtonProps } from "../ui";

const WEAK_FIX_OFFER_DELAY_MS = 8000;

function WaitingDialog({ startedAtMs }: { startedAtMs: number }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const services = useServices();
  const { formatAge, formatLength } = useFormatter();
  const { fix, isStale } = useFix();
  const nowMs = useAppStore("session", (session) => session.nowMs);
  const accuracy = formatLength(fix?.accuracyM).text;

  const cancelAction: ButtonProps = {
    label: t("common.cancel"),
    variant: "secondary",
    onPress: () => cancelPositionRequest(services),
  };
  const acceptAction: ButtonProps = {
    label: t("location.request.accept", { accuracy }),
    onPress: () => acceptCurrentFix(services),
  };
  const canOfferFix = fix !== null && !isStale && nowMs - startedAtMs >= WEAK_FIX_OFFER_DELAY_MS;

  return (
    <Dialog
      title={t("location.request.title")}
      message={
        fix
          ? t("location.request.weakFix", { accuracy, age: formatAge(nowMs - fix.t) })
          : t("location.request.noFix")
      }
      actions={canOfferFix ? [acceptAction, cancelAction] : [cancelAction]}
      onClose={cancelAction.onPress}
    >
      <ActivityIndicator aria-label={t("location.waiting")} size="large" color={colors.primary} />
    </Dialog>
  );
}

/** The visible wait of `requestPosition`. */
export function PositionRequestDialog(): ReactNode {
  const startedAtMs = useAppStore("location", (location) => location.positionRequest?.startedAtMs);
  return startedAtMs === undefined ? null : <WaitingDialog startedAtMs={startedAtMs} />;
}
