import type { TextCard } from '../../src/features/conflicts/conflict-resolution';

export function listCardTexts(card: TextCard): string[] {
  const payloadTexts =
    card.type === 'note' ? [card.payload.text] : card.payload.items.map(({ text }) => text);
  return [...payloadTexts, ...card.conflictTexts];
}

/** Tracks the texts that must survive: typed on some device, and removed by nobody who saw them. */
export class TextTracker {
  readonly expectedTexts = new Set<string>();
  private textCount = 0;

  createText(): string {
    const text = `text ${++this.textCount}`;
    this.expectedTexts.add(text);
    return text;
  }

  removeTexts(texts: readonly string[]): void {
    texts.forEach((text) => this.expectedTexts.delete(text));
  }

  replaceText(oldText: string): string {
    this.removeTexts([oldText]);
    return this.createText();
  }
}
