export * from "./computeRideStatistics";
export * from "./liveLine";
export * from "./recorder";
export type { RideFix, RidePoint } from "./ridePoint";
