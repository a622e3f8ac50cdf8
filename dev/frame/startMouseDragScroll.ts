import type { PointerEvent as ReactPointerEvent } from 'react';

const DRAG_THRESHOLD_PX = 6;

function isHorizontalScroller(target: EventTarget): target is HTMLElement {
  return (
    target instanceof HTMLElement &&
    target.scrollWidth > target.clientWidth &&
    getComputedStyle(target).overflowX === 'auto'
  );
}

/** Lets a mouse drag the rows of cards and chips, as a finger does on a phone. */
export function startMouseDragScroll({ nativeEvent: downEvent }: ReactPointerEvent): void {
  const scroller = downEvent.composedPath().find(isHorizontalScroller);
  if (!scroller || downEvent.pointerType !== 'mouse') return;
  const initialScrollLeft = scroller.scrollLeft;
  const listeners = new AbortController();
  const options = { signal: listeners.signal, capture: true };
  let isDragging = false;

  window.addEventListener(
    'pointermove',
    ({ clientX }) => {
      isDragging ||= Math.abs(clientX - downEvent.clientX) > DRAG_THRESHOLD_PX;
      if (isDragging) scroller.scrollLeft = initialScrollLeft + downEvent.clientX - clientX;
    },
    options,
  );
  window.addEventListener('selectstart', (event) => event.preventDefault(), options);
  window.addEventListener('click', (event) => isDragging && event.stopPropagation(), options);
  // The click that ends a drag fires after pointerup, so the listeners must outlive it.
  window.addEventListener('pointerup', () => setTimeout(() => listeners.abort()), options);
}
