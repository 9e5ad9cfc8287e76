export interface Size {
  width: number;
  height: number;
}

export const POSTCARD_PIXEL_SIZE: Size = { width: 1080, height: 1350 };

/** The lowest density of an iPhone, so that capturing a page never magnifies its text. */
export const PAGE_DENSITY = 2;

export function scaleSize({ width, height }: Size, scale: number): Size {
  return { width: width * scale, height: height * scale };
}

/** In points. */
export const PAGE_SIZE = scaleSize(POSTCARD_PIXEL_SIZE, 1 / PAGE_DENSITY);
export const PAGE_MARGIN = 34;
export const CARD_AREA_LENGTH = PAGE_SIZE.width - 2 * PAGE_MARGIN;
