import type { StatusBannerContent } from "../shell/StatusBanner";

export function useOffTrackBanner(): StatusBannerContent | null {
  return null;
}
