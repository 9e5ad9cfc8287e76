import html2canvas from 'html2canvas-pro';

import type { ViewCapture } from '../../src/infrastructure/view-capture/view-capture';

/** html2canvas redraws text at any scale, so the preview can lay out as most phones do. */
const TYPICAL_PHONE_DENSITY = 3;

/** A native capture ignores the transforms of the view's ancestors, but html2canvas measures them. */
function removeAncestorTransforms(element: HTMLElement): void {
  for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
    ancestor.style.transform = 'none';
  }
}

export const browserViewCapture: ViewCapture = {
  getRasterDensity: () => TYPICAL_PHONE_DENSITY,
  async capturePng(view, pixelSize) {
    if (!(view instanceof HTMLElement)) throw new Error('view is not an HTMLElement');
    const canvas = Object.assign(document.createElement('canvas'), pixelSize);
    await html2canvas(view, {
      canvas,
      scale: pixelSize.width / view.offsetWidth,
      logging: false,
      useCORS: true,
      onclone: (_document, element) => removeAncestorTransforms(element),
    });
    return canvas.toDataURL('image/png');
  },
};
