import type { FixStage } from "../location/fixUpdate";

export const prepareFollowingUpdate: FixStage = () => null;
