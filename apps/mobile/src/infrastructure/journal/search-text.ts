import type { CardContent } from '@dayleaf/types';

import { normalizeForSearch } from '../../shared/text/normalize-for-search';

function listTextFields({ type, payload }: CardContent): string[] {
  switch (type) {
    case 'note':
      return [payload.text];
    case 'checklist':
      return payload.items.map((item) => item.text);
    case 'link':
      return [payload.title ?? '', payload.url.replace(/^https?:\/\//, '')];
    case 'weather':
      return [payload.place];
    case 'expense':
      return [payload.note];
    default:
      return [];
  }
}

export function listSearchableTexts(content: CardContent): string[] {
  return listTextFields(content).filter((text) => text !== '');
}

/** Returns the value of `cards.search_text`, which is null for a card without text. */
export function buildSearchText(content: CardContent): string | null {
  return normalizeForSearch(listSearchableTexts(content).join('\n')) || null;
}
