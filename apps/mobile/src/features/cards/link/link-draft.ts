import { sanitizeText, TEXT_LIMITS, type CardPayload } from '@dayleaf/types';
import { z } from 'zod/v3';

import { getLengthError } from '../../../shared/text/length-error';
import type { ParsedDraft } from '../editor/use-card-editor';
import type { CardSize } from '../grid/card-size';
import { normalizeWebUrl } from './link-url';

export const linkDraftSchema = z.object({ url: z.string() });
type LinkDraft = z.infer<typeof linkDraftSchema>;

/** The payload takes the title and image of `preview` while the URL is the same. */
export function parseLinkDraft(
  draft: LinkDraft,
  preview: CardPayload<'link'> | undefined,
): ParsedDraft<'link', LinkDraft> {
  const url = normalizeWebUrl(sanitizeText(draft.url));
  if (url === null) return { errors: { url: 'Enter a web address, like example.com.' } };
  const lengthError = getLengthError(url, TEXT_LIMITS.url);
  if (lengthError !== undefined) return { errors: { url: lengthError } };
  return { payload: preview?.url === url ? preview : { url, title: null, imageUrl: null } };
}

export function getLinkSize({ imageUrl }: CardPayload<'link'>): CardSize {
  return imageUrl === null ? 'wide' : 'square';
}
