import type { PDFPageProxy, RenderTask } from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { PageTransform, Size } from '@/lib/pdf/page-transform';

/** A bitmap of part of a page. */
export interface PageLayer {
  canvas: HTMLCanvasElement;
  renderTask: RenderTask;
  /** Stretches the bitmap to where its content is under `screenTransform`. */
  align(screenTransform: PageTransform): void;
  dispose(): void;
}

/** Starts drawing `page` on a canvas of `size`; `bitmapTransform` maps points to its pixels. */
export function createPageLayer(
  page: PDFPageProxy,
  bitmapTransform: PageTransform,
  size: Size,
): PageLayer {
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(size.width));
  canvas.height = Math.max(1, Math.round(size.height));
  const viewport = page.getViewport({
    scale: bitmapTransform.scale,
    offsetX: bitmapTransform.x,
    offsetY: bitmapTransform.y,
  });
  const renderTask = page.render({ canvas, viewport });

  return {
    canvas,
    renderTask,
    align({ scale, x, y }) {
      const ratio = scale / bitmapTransform.scale;
      const left = x - bitmapTransform.x * ratio;
      const top = y - bitmapTransform.y * ratio;
      canvas.style.transform = `translate(${left}px, ${top}px) scale(${ratio})`;
    },
    dispose() {
      renderTask.cancel();
      canvas.remove();
      // WebKit limits the total canvas memory, and frees a canvas promptly only once it is empty.
      canvas.width = 0;
      canvas.height = 0;
    },
  };
}
