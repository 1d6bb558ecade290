import { useRef } from "react";
import { useServices } from "../../hooks/useServices";
import { dropWaypoint } from "../../services/waypoints/dropWaypoint";

const DOUBLE_TAP_INTERVAL_MS = 1000;

/** Returns a press handler that drops a waypoint and ignores the second press of a double tap. */
export function useDropWaypoint(): () => void {
  const services = useServices();
  const pressedAtMsRef = useRef(-Infinity);
  return () => {
    const nowMs = services.devices.clock.getNowMs();
    if (Math.abs(nowMs - pressedAtMsRef.current) < DOUBLE_TAP_INTERVAL_MS) return;
    pressedAtMsRef.current = nowMs;
    void dropWaypoint(services);
  };
}
