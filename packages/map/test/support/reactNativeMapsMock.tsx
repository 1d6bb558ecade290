// Replaces each component of react-native-maps with a host element of the same name.
import { createElement, useImperativeHandle, type ReactElement, type Ref } from "react";

export const mapViewHandle = {
  setCamera: jest.fn(),
  animateCamera: jest.fn(),
  getCamera: jest.fn(),
  coordinateForPoint: jest.fn(),
};
export const markerHandle = { redraw: jest.fn(), hideCallout: jest.fn() };
/** Called with the name and props of a component each time it renders. */
export const recordRender = jest.fn();

function createMockComponent(name: string, handle: object = {}) {
  return function MockComponent({ ref, ...props }: { ref?: Ref<object> }): ReactElement {
    useImperativeHandle(ref, () => handle);
    recordRender(name, props);
    return createElement(name, props);
  };
}

export default createMockComponent("MapView", mapViewHandle);
export const Marker = createMockComponent("Marker", markerHandle);
export const Circle = createMockComponent("Circle");
export const Polygon = createMockComponent("Polygon");
export const Polyline = createMockComponent("Polyline");
export const UrlTile = createMockComponent("UrlTile");
