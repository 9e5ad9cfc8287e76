import html2canvas from 'html2canvas-pro';

import type { CaptureView } from '../../src/infrastructure/view-capture/view-capture';

/** A native capture ignores the transforms of the view's ancestors, but html2canvas measures them. */
function removeAncestorTransforms(element: HTMLElement): void {
  for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
    ancestor.style.transform = 'none';
  }
}

export const captureBrowserView: CaptureView = async (view, { width, height }) => {
  if (!(view instanceof HTMLElement)) throw new Error('view is not an HTMLElement');
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  await html2canvas(view, {
    canvas,
    scale: width / view.offsetWidth,
    logging: false,
    useCORS: true,
    onclone: (_document, element) => removeAncestorTransforms(element),
  });
  return canvas.toDataURL('image/png');
};
