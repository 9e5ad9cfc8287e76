import { useState } from 'react';
import type { HostInstance } from 'react-native';

import { useServices } from '../../infrastructure/services';
import { POSTCARD_PIXEL_SIZE } from './postcard-metrics';
import type { Postcard } from './postcard-page';

export interface CaptureRequest {
  postcard: Postcard;
  pageIndex: number;
  onReady: (view: HostInstance) => void;
}

/** Resolves with the URI of a PNG. Calls must not overlap. */
export type CapturePage = (pageIndex: number) => Promise<string>;

interface PageCapture {
  /** The page that a `CaptureLayer` must render, or null. */
  captureRequest: CaptureRequest | null;
  capturePage: CapturePage;
}

/** Captures any page of `postcard`, including those that the preview has not mounted. */
export function usePageCapture(postcard: Postcard): PageCapture {
  const { viewCapture } = useServices();
  const [captureRequest, setCaptureRequest] = useState<CaptureRequest | null>(null);

  function renderPage(pageIndex: number): Promise<HostInstance> {
    return new Promise((onReady) => setCaptureRequest({ postcard, pageIndex, onReady }));
  }

  function capturePage(pageIndex: number): Promise<string> {
    return renderPage(pageIndex)
      .then((view) => viewCapture.capturePng(view, POSTCARD_PIXEL_SIZE))
      .finally(() => setCaptureRequest(null));
  }

  return { captureRequest, capturePage };
}
