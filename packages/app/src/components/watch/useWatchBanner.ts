import { useTranslation } from "react-i18next";
import { useAppStore } from "../../hooks/useAppStore";
import { useServices } from "../../hooks/useServices";
import { dismissUnreadableMessages } from "../../services/watch/watchInbox";
import type { StatusBannerContent } from "../shell/StatusBanner";

/** Reports a file from the watch that the phone cannot read. */
export function useWatchBanner(): StatusBannerContent | null {
  const { t } = useTranslation();
  const services = useServices();
  const error = useAppStore("watch", ({ unreadableMessages }) => unreadableMessages[0]?.error);
  if (!error) return null;
  const title = t("watch.unreadable.title");
  return {
    id: "watch",
    tone: "warningTint",
    icon: "watch-variant",
    title,
    message: t(`watch.unreadable.${error}`),
    announcement: title,
    action: { icon: "close", onPress: () => dismissUnreadableMessages(services) },
  };
}
