import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { type ReactNode, type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';
import { LIGHT_COLORS } from '../../../theme/colors';

interface PdfPageProps {
  page: PDFPageProxy;
  scrollerRef: RefObject<HTMLElement | null>;
  zoom: number;
  onError: () => void;
}

/** Skips the pages that a fast scroll passes, and the intermediate sizes of a pinch. */
const DRAW_DELAY_MS = 80;
/** iOS limits the size of each canvas and their total memory. */
const MAX_CANVAS_PIXEL_COUNT = 8_000_000;

/** Reserves a page's area, and holds its canvas only while it is near the viewport. */
export function PdfPage({ page, scrollerRef, zoom, onError }: PdfPageProps): ReactNode {
  const frameRef = useRef<HTMLDivElement>(null);
  const [isNearViewport, setIsNearViewport] = useState(false);
  const reportError = useEffectEvent(onError);
  const { width, height } = page.getViewport({ scale: 1 });

  useEffect(() => {
    const observer = new IntersectionObserver(
      (entries) => setIsNearViewport(Boolean(entries.at(-1)?.isIntersecting)),
      {
        root: scrollerRef.current,
        rootMargin: '75% 0px',
      },
    );
    if (frameRef.current) observer.observe(frameRef.current);
    return () => observer.disconnect();
  }, [scrollerRef]);

  useEffect(() => {
    const frame = frameRef.current;
    if (!frame) return;
    if (!isNearViewport) {
      releaseCanvas(frame);
      page.cleanup();
      return;
    }
    let isCurrent = true;
    const timer = setTimeout(() => {
      drawPage(page, frame.clientWidth * devicePixelRatio).then(
        (canvas) => {
          if (!isCurrent) return;
          releaseCanvas(frame);
          frame.append(canvas);
        },
        () => isCurrent && reportError(),
      );
    }, DRAW_DELAY_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [page, isNearViewport, zoom]);

  return (
    <div
      ref={frameRef}
      style={{
        position: 'relative',
        aspectRatio: width / height,
        background: LIGHT_COLORS.surface,
        boxShadow: `0 1px 3px ${LIGHT_COLORS.shadow}`,
      }}
    />
  );
}

async function drawPage(page: PDFPageProxy, pixelWidth: number): Promise<HTMLCanvasElement> {
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({
    scale: Math.min(pixelWidth / width, Math.sqrt(MAX_CANVAS_PIXEL_COUNT / (width * height))),
  });
  const canvas = Object.assign(document.createElement('canvas'), {
    width: viewport.width,
    height: viewport.height,
  });
  canvas.style.cssText = 'position: absolute; width: 100%; height: 100%';
  const [{ items }] = await Promise.all([page.getTextContent(), page.render({ canvas, viewport }).promise]);
  // Screen readers read a canvas's fallback content.
  canvas.textContent = items.map((item) => ('str' in item ? item.str : '')).join(' ');
  return canvas;
}

/** WebKit frees a canvas's memory at once only when its size becomes 0. */
function releaseCanvas(frame: HTMLElement): void {
  const canvas = frame.querySelector('canvas');
  if (canvas) Object.assign(canvas, { width: 0, height: 0 }).remove();
}
