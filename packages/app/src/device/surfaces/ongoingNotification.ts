import { DAY_MS, SECOND_MS } from "@slipface/shared/units";
import * as Notifications from "expo-notifications";
import { createCustomNotification } from "expo-widgets";
import { surfaces as surfaceStrings } from "../../i18n/en/surfaces";
import type { AlertNotifier, Clock } from "../../services/devices";
import type { GuidanceContent, GuidanceSurface } from "../../services/surfaces/surfaceDevices";
import { GuidanceNotification } from "../../widgets/android/GuidanceNotification";
import { buildLayoutProps } from "../../widgets/widgetTheme";

const CHANNEL_ID = "guidance";
const NOTIFICATION_ID = "guidance";
const STALE_NOTICE_ID = "guidance-stale";
/** The expiry moves in steps of this size, so that most fixes need not reschedule the notice. */
const EXPIRY_STEP_MS = 10 * SECOND_MS;

async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: surfaceStrings.guidance.channel,
    // The lock screen hides a channel of lower importance.
    importance: Notifications.AndroidImportance.DEFAULT,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    enableVibrate: false,
    showBadge: false,
    sound: null,
  });
}

/**
 * No code runs on a locked phone once fixes stop, so the system is given both halves of going stale
 * in advance: the notification times out, and a scheduled notice takes its place.
 */
export function createNotificationSurface(
  clock: Clock,
  alertNotifier: AlertNotifier,
): GuidanceSurface {
  const factory = createCustomNotification("GuidanceNotification", GuidanceNotification);
  let expiresAtMs: number | null = null;

  async function cancelExpiry(): Promise<void> {
    expiresAtMs = null;
    await alertNotifier.cancelNotification(STALE_NOTICE_ID);
  }

  async function postponeExpiry({
    staleAtMs,
    staleCaption,
    title,
  }: GuidanceContent): Promise<void> {
    if (staleAtMs !== null && expiresAtMs !== null && staleAtMs < expiresAtMs) return;
    await cancelExpiry();
    if (staleAtMs === null) return;

    expiresAtMs = staleAtMs + EXPIRY_STEP_MS;
    await alertNotifier.showNotification(
      { id: STALE_NOTICE_ID, title, body: staleCaption },
      { shouldVibrate: false, delayS: Math.ceil((expiresAtMs - clock.getNowMs()) / SECOND_MS) },
    );
  }

  async function postNotification(content: GuidanceContent): Promise<void> {
    await postponeExpiry(content);
    await factory.post(buildLayoutProps(content), {
      id: NOTIFICATION_ID,
      channelId: CHANNEL_ID,
      title: content.title,
      text: `${content.distance} ${content.bearing}`,
      url: content.url,
      ongoing: true,
      alertOnlyOnce: true,
      // Always set, so that it replaces the timeout of the previous post.
      timeoutAfter: expiresAtMs === null ? DAY_MS : Math.ceil(expiresAtMs - clock.getNowMs()),
    });
  }

  return {
    async start(content) {
      expiresAtMs = null;
      await createChannel();
      await postNotification(content);
    },
    async update(content) {
      const hasTimedOut = expiresAtMs !== null && clock.getNowMs() >= expiresAtMs;
      const isDismissed = !hasTimedOut && (await factory.get(NOTIFICATION_ID)) === null;
      if (!isDismissed) await postNotification(content);
      else if (expiresAtMs !== null) await cancelExpiry();
    },
    async stop() {
      await Promise.all([factory.cancelAll(), cancelExpiry()]);
    },
  };
}
