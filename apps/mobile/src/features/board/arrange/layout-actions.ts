import { CARD_SIZE_OPTIONS, getCardSize } from '../../cards/grid/card-size';
import { COLUMN_COUNT, type CellRect, type LayoutItem } from '../../cards/grid/grid-layout';
import { resizeItem, stepItem, type Direction } from '../../cards/grid/layout-edits';

interface LayoutAction {
  /** A `Direction` or a `CardSize`. */
  name: string;
  label: string;
  isAvailable: (rect: CellRect) => boolean;
  editLayout: (items: readonly LayoutItem[], item: LayoutItem) => readonly LayoutItem[];
}

function createMoveAction(
  direction: Direction,
  isAvailable: LayoutAction['isAvailable'],
): LayoutAction {
  return {
    name: direction,
    label: `Move ${direction}`,
    isAvailable,
    editLayout: (items, item) => stepItem(items, item, direction),
  };
}

export const LAYOUT_ACTIONS: readonly LayoutAction[] = [
  createMoveAction('up', ({ y }) => y > 0),
  createMoveAction('down', () => true),
  createMoveAction('left', ({ x }) => x > 0),
  createMoveAction('right', ({ x, w }) => x + w < COLUMN_COUNT),
  ...CARD_SIZE_OPTIONS.map(({ size, label }): LayoutAction => ({
    name: size,
    label: `Resize to ${label.toLowerCase()}`,
    isAvailable: (rect) => getCardSize(rect) !== size,
    editLayout: (items, item) => resizeItem(items, item, size),
  })),
];

export function listAccessibilityActions(rect: CellRect): { name: string; label: string }[] {
  const actions = LAYOUT_ACTIONS.filter((action) => action.isAvailable(rect));
  return actions.map(({ name, label }) => ({ name, label }));
}

export function describePlacement(rect: CellRect): string {
  return `Row ${rect.y + 1}, column ${rect.x + 1}, ${getCardSize(rect)} size`;
}
