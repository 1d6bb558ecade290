const LONG_PRESS_MS = 500;
/** How far a finger may move on a shaking phone and still be pressing, in points. */
const PRESS_TOLERANCE = 10;

export interface GestureListeners {
  /** Called for every event of a drag, a pinch, a double tap or a wheel turn. */
  onGesture: () => void;
  onLongPress: (event: PointerEvent) => void;
}

/** Detects gestures on `element`, and returns a function that stops listening. */
export function listenForGestures(element: HTMLElement, listeners: GestureListeners): () => void {
  const abortController = new AbortController();
  const options = { signal: abortController.signal, capture: true };
  let downEvent: PointerEvent | null = null;
  let isTap = true;
  let longPressTimer: number | undefined;

  function cancelTap(): void {
    isTap = false;
    window.clearTimeout(longPressTimer);
  }

  function handlePointerDown(event: PointerEvent): void {
    if (!event.isPrimary) {
      cancelTap();
      return;
    }
    downEvent = event;
    isTap = true;
    longPressTimer = window.setTimeout(() => {
      cancelTap();
      listeners.onLongPress(event);
    }, LONG_PRESS_MS);
  }

  function handlePointerMove(event: PointerEvent): void {
    if (!downEvent) return;
    const distance = Math.hypot(
      event.clientX - downEvent.clientX,
      event.clientY - downEvent.clientY,
    );
    if (distance <= PRESS_TOLERANCE) return;
    cancelTap();
    listeners.onGesture();
  }

  function handlePointerEnd(): void {
    downEvent = null;
    window.clearTimeout(longPressTimer);
  }

  // A marker moves with the map, so a drag that starts on one also ends on it, as a click.
  function handleClick(event: MouseEvent): void {
    const isFromPointer = event.detail > 0;
    if (isFromPointer && !isTap) event.stopPropagation();
  }

  element.addEventListener("pointerdown", handlePointerDown, options);
  element.addEventListener("click", handleClick, options);
  element.addEventListener("dblclick", listeners.onGesture, options);
  element.addEventListener("wheel", listeners.onGesture, { ...options, passive: true });
  element.addEventListener("contextmenu", (event) => event.preventDefault(), options);
  window.addEventListener("pointermove", handlePointerMove, options);
  window.addEventListener("pointerup", handlePointerEnd, options);
  window.addEventListener("pointercancel", handlePointerEnd, options);

  return () => {
    handlePointerEnd();
    abortController.abort();
  };
}
