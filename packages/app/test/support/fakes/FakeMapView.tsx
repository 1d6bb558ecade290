import { useImperativeHandle } from "react";
import { View } from "react-native";

export const fakeMapHandle = { zoomBy: jest.fn(), moveCamera: jest.fn() };

/** Exposes its props as `mapProps`. The renderers have their own tests in packages/map. */
export function FakeMapView({ ref, ...mapProps }) {
  useImperativeHandle(ref, () => fakeMapHandle);
  return <View testID="map" mapProps={mapProps} />;
}
