import type { DOMProps } from "expo/dom";
import { memo, useEffect, useImperativeHandle, useRef, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { MAP_COLORS } from "../styles";
import type { MapRendererProps } from "../types";
import { useStableCallback } from "../useStableCallback";
import { createMessageSender } from "./createMessageSender";
import OpenLayersPage, { type OpenLayersPageHandle } from "./OpenLayersPage";

const WEB_VIEW_PROPS: DOMProps = { scrollEnabled: false, style: { flex: 1 } };

/** Every prop of the page is constant, so it renders once. */
const MemoizedPage = memo(OpenLayersPage);

/** The fallback map: OpenLayers in an Expo DOM component. */
export function OpenLayersMapView(props: MapRendererProps): ReactElement {
  const { ref, onPinPress, onLongPress, onPan, onCameraChange, ...scene } = props;
  const pageRef = useRef<OpenLayersPageHandle>(null);
  const [sender] = useState(() => createMessageSender(scene));

  useEffect(() => sender.setScene(scene));
  useImperativeHandle(ref, () => ({ zoomBy: sender.zoomBy, moveCamera: sender.moveCamera }), [
    sender,
  ]);

  const callbacks = {
    onReady: useStableCallback(() =>
      sender.connectPage((messageJson) => pageRef.current?.receiveMessage(messageJson)),
    ),
    onPinPress: useStableCallback(onPinPress),
    onLongPress: useStableCallback(onLongPress),
    onPan: useStableCallback(onPan),
    onCameraChange: useStableCallback(onCameraChange),
  };

  return (
    <View style={styles.container}>
      <MemoizedPage ref={pageRef} dom={WEB_VIEW_PROPS} {...callbacks} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, backgroundColor: MAP_COLORS.background },
});
