import { useAppStore } from "../../hooks/useAppStore";
import { useServices } from "../../hooks/useServices";
import {
  selectFollowReadout,
  type FollowReadout,
} from "../../services/following/selectFollowReadout";

/** Re-renders on every fix while a track is followed, and on none otherwise. */
export function useFollowReadout(): FollowReadout | null {
  // These are the stores that selectFollowReadout reads.
  const session = useAppStore("following", (following) => following.session);
  useAppStore("location", (location) => session && location.fix);
  useAppStore("tracks", (state) => session && state.tracks);
  return selectFollowReadout(useServices());
}
