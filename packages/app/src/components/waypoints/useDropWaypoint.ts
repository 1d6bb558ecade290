import { useDoubleTapGuard } from "../../hooks/useDoubleTapGuard";
import { useServices } from "../../hooks/useServices";
import { dropWaypoint } from "../../services/waypoints/dropWaypoint";

/** Returns a press handler that drops one waypoint, even on a double tap. */
export function useDropWaypoint(): () => void {
  const services = useServices();
  const handlePress = useDoubleTapGuard();
  return () => handlePress(() => dropWaypoint(services));
}
