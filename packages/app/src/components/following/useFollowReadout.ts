import { useAppStoreWhileFocused } from "../../hooks/useAppStore";
import { useServices } from "../../hooks/useServices";
import {
  selectFollowReadout,
  type FollowReadout,
} from "../../services/following/selectFollowReadout";

/** Re-renders on every fix while a track is followed and the screen is focused. */
export function useFollowReadout(): FollowReadout | null {
  // These are the stores that selectFollowReadout reads.
  const session = useAppStoreWhileFocused("following", (following) => following.session);
  useAppStoreWhileFocused("location", (location) => session && location.fix);
  useAppStoreWhileFocused("tracks", (state) => session && state.tracks);
  return selectFollowReadout(useServices());
}
