import type { CardPayload, ChecklistItem } from '@dayleaf/types';

export function countDoneItems(items: readonly ChecklistItem[]): number {
  return items.filter((item) => item.done).length;
}

export function formatProgress(items: readonly ChecklistItem[]): string {
  return `${countDoneItems(items)}/${items.length}`;
}

export function describeChecklist({ items }: CardPayload<'checklist'>): string {
  const progress = `${countDoneItems(items)} of ${items.length} done`;
  return [progress, ...items.map((item) => item.text)].join(', ');
}
