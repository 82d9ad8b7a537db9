import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';

interface ScreenPoint {
  x: number;
  y: number;
}

interface Zoom {
  /** 1 fits the content to the scroller's width. */
  zoom: number;
  /** Keeps the content under `focus` in place; the default is the top centre of the scroller. */
  multiplyZoom: (factor: number, focus?: ScreenPoint) => void;
}

const MAX_ZOOM = 5;

/** Returns a CSS length that grows with the zoom of the scroller around it. */
export function scaleByZoom(length: string): string {
  return `calc(${length} * var(--zoom, 1))`;
}

/** Zooms a scroller's content on request and by pinching. */
export function useZoom(scrollerRef: RefObject<HTMLElement | null>): Zoom {
  const [zoom, setZoom] = useState(1);
  // A pinch reports moves faster than React renders.
  const zoomRef = useRef(1);

  function multiplyZoom(factor: number, focus?: ScreenPoint): void {
    const scroller = scrollerRef.current;
    if (!scroller) return;
    const bounds = scroller.getBoundingClientRect();
    const offsetX = focus ? focus.x - bounds.x : bounds.width / 2;
    const offsetY = focus ? focus.y - bounds.y : 0;
    const nextZoom = Math.min(MAX_ZOOM, Math.max(1, zoomRef.current * factor));
    const ratio = nextZoom / zoomRef.current;
    const left = (scroller.scrollLeft + offsetX) * ratio - offsetX;
    const top = (scroller.scrollTop + offsetY) * ratio - offsetY;
    scroller.style.setProperty('--zoom', String(nextZoom));
    scroller.scrollTo({ left, top });
    zoomRef.current = nextZoom;
    setZoom(nextZoom);
  }

  const applyPinch = useEffectEvent(multiplyZoom);
  useEffect(() => {
    const subscription = new AbortController();
    let previousDistance = 0;

    function trackPinch(event: TouchEvent): void {
      const [first, second] = Array.from(event.touches);
      if (!first || !second) return;
      if (event.cancelable) event.preventDefault();
      const distance = Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY);
      const focus = { x: (first.clientX + second.clientX) / 2, y: (first.clientY + second.clientY) / 2 };
      if (event.type === 'touchmove' && previousDistance > 0) applyPinch(distance / previousDistance, focus);
      previousDistance = distance;
    }

    for (const type of ['touchstart', 'touchmove'] as const)
      scrollerRef.current?.addEventListener(type, trackPinch, {
        passive: false,
        signal: subscription.signal,
      });
    return () => subscription.abort();
  }, [scrollerRef]);

  return { zoom, multiplyZoom };
}
