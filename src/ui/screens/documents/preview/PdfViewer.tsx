'use dom';

import type { DOMProps } from 'expo/dom';
import { type CSSProperties, type ReactNode, useRef } from 'react';
import type { Colors } from '../../../theme/colors';
import { RADIUS, SIZES, SPACING } from '../../../theme/tokens';
import { PdfPage } from './PdfPage';
import { usePdfPages } from './usePdfPages';
import { scaleByZoom, useZoom } from './useZoom';

interface PdfViewerProps {
  colors: Colors;
  labels: Record<'title' | 'loading' | 'zoomIn' | 'zoomOut', string>;
  /** A function, because a phone sends every other prop to the web view again on each render. */
  readBase64: () => Promise<string>;
  onError: () => void;
  dom?: DOMProps;
}

const ZOOM_STEP = 1.6;

/** Runs in a web view on a phone. Android's cannot show a PDF by itself, so pdf.js draws it. */
export default function PdfViewer({ colors, labels, readBase64, onError }: PdfViewerProps): ReactNode {
  const scrollerRef = useRef<HTMLDivElement>(null);
  const pages = usePdfPages(readBase64, onError);
  const { zoom, multiplyZoom } = useZoom(scrollerRef);
  const buttonStyle = { ...styles.zoomButton, color: colors.primary };

  return (
    <>
      <div
        ref={scrollerRef}
        role="region"
        aria-label={labels.title}
        tabIndex={0}
        dir="ltr"
        style={styles.scroller}
      >
        <div style={styles.pages}>
          {pages?.map((page) => (
            <PdfPage
              key={page.pageNumber}
              page={page}
              scrollerRef={scrollerRef}
              zoom={zoom}
              onError={onError}
            />
          )) ?? (
            <progress aria-label={labels.loading} style={{ margin: 'auto', accentColor: colors.primary }} />
          )}
        </div>
      </div>
      <div
        style={{ ...styles.zoomButtons, background: colors.surface, boxShadow: `0 2px 8px ${colors.shadow}` }}
      >
        <button aria-label={labels.zoomOut} style={buttonStyle} onClick={() => multiplyZoom(1 / ZOOM_STEP)}>
          −
        </button>
        <button aria-label={labels.zoomIn} style={buttonStyle} onClick={() => multiplyZoom(ZOOM_STEP)}>
          +
        </button>
      </div>
    </>
  );
}

const styles = {
  scroller: {
    position: 'absolute',
    inset: 0,
    overflow: 'auto',
    overflowAnchor: 'none',
    touchAction: 'pan-x pan-y',
  },
  pages: {
    display: 'grid',
    width: scaleByZoom('100%'),
    gap: scaleByZoom(`${SPACING.md}px`),
    padding: scaleByZoom(`${SPACING.md}px`),
    boxSizing: 'border-box',
    marginBottom: SIZES.touchTarget + SPACING.lg,
  },
  zoomButtons: {
    position: 'absolute',
    insetInlineEnd: SPACING.lg,
    bottom: SPACING.lg,
    display: 'flex',
    borderRadius: RADIUS.lg,
  },
  zoomButton: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    border: 0,
    background: 'none',
    font: `${SIZES.icon}px system-ui`,
    cursor: 'pointer',
  },
} satisfies Record<string, CSSProperties>;
