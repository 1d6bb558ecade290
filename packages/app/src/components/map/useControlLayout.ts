import type { MapPadding, Rectangle } from "@slipface/map";
import { useMemo } from "react";
import type { LayoutChangeEvent, ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLayout } from "../../hooks/useLayout";
import { SPACING, TOUCH_SIZE } from "../../theme/tokens";
import { useMeasuredSize, type Size } from "../layout/useMeasuredSize";

/** The column of camera buttons needs this much free height, in points. */
const MIN_COLUMN_HEIGHT = 272;
/** With less free height than this, the row of camera buttons would cover the middle of the map. */
const MIN_UNCOVERED_HEIGHT = 200;
const BUTTON_CLEARANCE = TOUCH_SIZE.riding + SPACING.md;
const BACK_BUTTON_SIZE = { width: TOUCH_SIZE.regular, height: TOUCH_SIZE.regular };

/** What the screen's own controls cover beyond the safe area, in points. */
export interface Clearances {
  topClearance?: number;
  /** On a wide screen it applies to the left side only, so the camera buttons stay in their corner. */
  bottomClearance?: number;
  /** It moves the camera's focus, but not the scale bar. */
  leftClearance?: number;
}

interface ControlGroup {
  position: ViewStyle;
  onLayout: (event: LayoutChangeEvent) => void;
}

interface ControlLayout {
  padding: MapPadding;
  controlRectangles: readonly Rectangle[];
  hasButtonRow: boolean;
  legend: ControlGroup & { maxWidth: number };
  buttons: ControlGroup;
  measureMap: (event: LayoutChangeEvent) => void;
}

function createRectangleAbove(left: number, bottom: number, { width, height }: Size): Rectangle {
  return { left, top: bottom - height, right: left + width, bottom };
}

/** Positions a map's legend and camera buttons, and computes what the camera and labels must avoid. */
export function useControlLayout(
  { topClearance = 0, bottomClearance = 0, leftClearance = 0 }: Clearances,
  isFittingBounds: boolean,
): ControlLayout {
  const insets = useSafeAreaInsets();
  const { isWide } = useLayout();
  const [mapSize, measureMap] = useMeasuredSize();
  const [legendSize, measureLegend] = useMeasuredSize();
  const [buttonsSize, measureButtons] = useMeasuredSize();

  const top = insets.top + topClearance;
  const bottom = insets.bottom + bottomClearance;
  const rightSideBottom = isWide ? insets.bottom : bottom;
  const freeHeight = (mapSize?.height ?? Infinity) - top - rightSideBottom;
  const hasButtonRow = freeHeight < MIN_COLUMN_HEIGHT;
  // Fitted bounds reach the edges of the view, so they must always clear the camera buttons.
  const mustClearButtons = isFittingBounds || freeHeight < MIN_UNCOVERED_HEIGHT;
  const buttonClearance = mustClearButtons ? BUTTON_CLEARANCE : 0;

  const legendLeft = insets.left + SPACING.md;
  const legendBottom = bottom + SPACING.md;
  const buttonsRight = insets.right + SPACING.md;
  const buttonsBottom = rightSideBottom + SPACING.md;
  const buttonsLeft = (mapSize?.width ?? Infinity) - buttonsRight - (buttonsSize?.width ?? 0);
  const backButtonBottom = insets.top + SPACING.md + BACK_BUTTON_SIZE.height;
  const controlRectangles = useMemo(() => {
    if (!mapSize || !legendSize || !buttonsSize) return [];
    return [
      { left: 0, top: 0, right: mapSize.width, bottom: top },
      createRectangleAbove(legendLeft, backButtonBottom, BACK_BUTTON_SIZE),
      createRectangleAbove(legendLeft, mapSize.height - legendBottom, legendSize),
      createRectangleAbove(buttonsLeft, mapSize.height - buttonsBottom, buttonsSize),
    ];
  }, [
    mapSize,
    legendSize,
    buttonsSize,
    top,
    legendLeft,
    legendBottom,
    buttonsLeft,
    buttonsBottom,
    backButtonBottom,
  ]);

  return {
    padding: {
      top,
      right: insets.right + (hasButtonRow ? 0 : buttonClearance),
      bottom: bottom + (hasButtonRow ? buttonClearance : 0),
      left: insets.left + leftClearance,
    },
    controlRectangles,
    hasButtonRow,
    legend: {
      position: { left: legendLeft, bottom: legendBottom },
      onLayout: measureLegend,
      maxWidth: buttonsLeft - legendLeft - SPACING.xs,
    },
    buttons: { position: { right: buttonsRight, bottom: buttonsBottom }, onLayout: measureButtons },
    measureMap,
  };
}
