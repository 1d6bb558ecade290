import type { StatusBannerContent } from "../shell/StatusBanner";

export function useRecordingBanner(): StatusBannerContent | null {
  return null;
}
