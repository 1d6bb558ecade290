import type { FixStage } from "../location/fixUpdate";

export const prepareRecordingUpdate: FixStage = () => null;
