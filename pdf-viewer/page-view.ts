import { type PDFPageProxy, RenderingCancelledException } from 'pdfjs-dist/legacy/build/pdf.mjs';

import {
  applyGesture,
  clampTransform,
  createFitTransform,
  type PageGesture,
  type PageLayout,
} from '@/lib/pdf/page-transform';

import { createPageLayer, type PageLayer } from './page-layer';

const OVERVIEW_LONG_SIDE_PIXELS = 2048;
/** How long the page must rest before its visible part is drawn again. */
const DETAIL_DELAY_MS = 120;

export interface PageView {
  /** Resolves when the whole page has been drawn. */
  show(): Promise<void>;
  applyGesture(gesture: PageGesture): void;
  fitToViewport(): void;
  adaptToViewport(): void;
  dispose(): void;
}

/**
 * Shows a page as two bitmaps: an overview of all of it, and above that its visible part at the
 * screen's resolution. An A0 sheet is thus sharp at any zoom, in memory that does not grow with it.
 */
export function createPageView(page: PDFPageProxy, onError: (error: unknown) => void): PageView {
  const pageSize = page.getViewport({ scale: 1 });
  const overviewScale = OVERVIEW_LONG_SIDE_PIXELS / Math.max(pageSize.width, pageSize.height);
  const overview = createPageLayer(
    page,
    { scale: overviewScale, x: 0, y: 0 },
    { width: pageSize.width * overviewScale, height: pageSize.height * overviewScale },
  );
  let detail: PageLayer | null = null;
  let pendingDetail: PageLayer | null = null;
  let detailTimer: ReturnType<typeof setTimeout> | undefined;
  let layout = measureLayout();
  let transform = createFitTransform(layout);

  function measureLayout(): PageLayout {
    return { page: pageSize, viewport: { width: innerWidth, height: innerHeight } };
  }

  function createDetailLayer(): PageLayer {
    const { scale, x, y } = transform;
    const width = Math.min(innerWidth, x + pageSize.width * scale) - Math.max(x, 0);
    const height = Math.min(innerHeight, y + pageSize.height * scale) - Math.max(y, 0);
    const pixelRatio = devicePixelRatio;
    return createPageLayer(
      page,
      { scale: scale * pixelRatio, x: Math.min(x, 0) * pixelRatio, y: Math.min(y, 0) * pixelRatio },
      { width: width * pixelRatio, height: height * pixelRatio },
    );
  }

  async function drawDetail(): Promise<void> {
    const layer = createDetailLayer();
    pendingDetail = layer;
    try {
      await layer.renderTask.promise;
    } catch (error) {
      if (!(error instanceof RenderingCancelledException)) onError(error);
      return;
    }
    pendingDetail = null;
    detail?.dispose();
    detail = layer;
    layer.align(transform);
    document.body.append(layer.canvas);
    document.body.setAttribute('aria-busy', 'false');
  }

  function cancelDetail(): void {
    clearTimeout(detailTimer);
    pendingDetail?.dispose();
    pendingDetail = null;
  }

  function updateTransform(nextTransform = transform): void {
    transform = nextTransform;
    overview.align(transform);
    detail?.align(transform);
    cancelDetail();
    document.body.setAttribute('aria-busy', 'true');
    detailTimer = setTimeout(drawDetail, DETAIL_DELAY_MS);
  }

  return {
    async show() {
      overview.align(transform);
      document.body.prepend(overview.canvas);
      await overview.renderTask.promise;
      updateTransform();
    },
    applyGesture: (gesture) => updateTransform(applyGesture(transform, gesture, layout)),
    fitToViewport: () => updateTransform(createFitTransform(layout)),
    adaptToViewport() {
      const wasFitted = transform.scale === createFitTransform(layout).scale;
      layout = measureLayout();
      updateTransform(wasFitted ? createFitTransform(layout) : clampTransform(transform, layout));
    },
    dispose() {
      cancelDetail();
      detail?.dispose();
      overview.dispose();
      page.cleanup();
    },
  };
}
