import type { Card, CardContent, ChecklistItem } from '@dayleaf/types';
import { isNotNull } from 'drizzle-orm';

import { placeItem } from '../../src/features/cards/grid/grid-layout';
import { getBoard, updateBoard } from '../../src/features/cards/storage/board-repository';
import {
  addCard,
  deleteCard,
  listBoardCards,
  restoreCard,
  saveLayout,
  updateCard,
} from '../../src/features/cards/storage/card-repository';
import {
  isTextCard,
  resolveConflict,
  type TextCard,
} from '../../src/features/conflicts/conflict-resolution';
import { generateRoutineItems } from '../../src/features/routines/routine-generation';
import {
  listRoutines,
  startRoutines,
  updateRoutine,
} from '../../src/features/routines/routine-repository';
import { cards } from '../../src/infrastructure/database/schema/journal';
import type { JournalWriter } from '../../src/infrastructure/journal/journal-store';
import { selectCards } from '../../src/infrastructure/journal/row-selection';
import { TEST_DATE } from '../../test/factories';
import type { SimulatedDevice } from './simulated-device';
import { listCardTexts, type TextTracker } from './text-tracker';

interface EditContext {
  writer: JournalWriter;
  device: SimulatedDevice;
  tracker: TextTracker;
  /** Random numbers that select a card or routine, and an item or option. */
  rowIndex: number;
  optionIndex: number;
}

type Edit = (context: EditContext) => Promise<unknown>;

function selectElement<Element>(list: readonly Element[], index: number): Element | undefined {
  return list[index % list.length];
}

function createItem({ writer, tracker }: EditContext): ChecklistItem {
  return { id: writer.createUuid(), text: tracker.createText(), done: false, routineId: null };
}

/** Builds an edit of one card on the board, which does nothing if no card matches `isEligible`. */
function defineCardEdit(
  edit: (context: EditContext, card: TextCard) => unknown,
  isEligible: (card: TextCard) => boolean = () => true,
): Edit {
  return async (context) => {
    const boardCards = await listBoardCards(context.writer.connection, TEST_DATE);
    const card = selectElement(boardCards.filter(isTextCard).filter(isEligible), context.rowIndex);
    if (card) await edit(context, card);
  };
}

function editItems(
  context: EditContext,
  { payload: { items } }: Card<'checklist'>,
): ChecklistItem[] {
  const { tracker, rowIndex, optionIndex } = context;
  const item = selectElement(items, optionIndex);
  if (!item) return [createItem(context)];
  const index = items.indexOf(item);
  switch (selectElement(['rename', 'toggle', 'insert', 'remove', 'reorder'], rowIndex)) {
    case 'rename':
      return items.with(index, { ...item, text: tracker.replaceText(item.text) });
    case 'toggle':
      return items.with(index, { ...item, done: !item.done });
    case 'insert':
      return items.toSpliced(index, 0, createItem(context));
    case 'remove':
      tracker.removeTexts([item.text]);
      return items.toSpliced(index, 1);
    default:
      return items.toReversed();
  }
}

function editContent(context: EditContext, card: TextCard): Promise<void> {
  const payload =
    card.type === 'note'
      ? { text: context.tracker.replaceText(card.payload.text) }
      : { ...card.payload, items: editItems(context, card) };
  return updateCard(context.writer, card, { payload });
}

function removeCard({ writer, tracker }: EditContext, card: TextCard): Promise<void> {
  tracker.removeTexts(listCardTexts(card));
  return deleteCard(writer, card);
}

function resolveVersions(
  { writer, tracker, optionIndex }: EditContext,
  card: TextCard,
): Promise<void> {
  if (optionIndex % 2 === 0) return resolveConflict(writer, card, { kind: 'all' });
  if (card.type === 'checklist') {
    tracker.removeTexts(card.conflictTexts);
    return resolveConflict(writer, card, { kind: 'current' });
  }
  const [text = ''] = card.conflictTexts;
  tracker.removeTexts(listCardTexts(card).filter((otherText) => otherText !== text));
  return resolveConflict(writer, card, { kind: 'replace', text });
}

function addContent({ writer }: EditContext, content: CardContent): Promise<Card> {
  return addCard(writer, { id: writer.createUuid(), date: TEST_DATE, content, size: 'wide' });
}

/** What a user can do to one day, through the app's own repositories. */
export const USER_EDITS = {
  addNote: (context) =>
    addContent(context, { type: 'note', payload: { text: context.tracker.createText() } }),
  addChecklist(context) {
    const items = [createItem(context), createItem(context)];
    return addContent(context, { type: 'checklist', payload: { items, appliedRoutineIds: [] } });
  },
  editCard: defineCardEdit(editContent),
  deleteCard: defineCardEdit(removeCard),
  resolveConflict: defineCardEdit(resolveVersions, (card) => card.conflictTexts.length > 0),
  openEditor: defineCardEdit(({ device }, card) => {
    // An editor covers the board, so only a sync can change the text of its card meanwhile.
    if (device.isSignedIn) device.cardInEditor ??= card;
  }),
  async closeEditor(context) {
    const card = context.device.cardInEditor;
    context.device.cardInEditor = undefined;
    if (card) await (context.optionIndex % 5 === 0 ? removeCard : editContent)(context, card);
  },
  moveCard: defineCardEdit(async ({ writer, optionIndex }, card) => {
    const boardCards = await listBoardCards(writer.connection, TEST_DATE);
    const movedCard = { ...card, x: optionIndex % 3, y: optionIndex % 4 };
    await saveLayout(writer, TEST_DATE, placeItem(boardCards, movedCard));
  }),
  async restoreCard({ writer, rowIndex }) {
    const deletedCards = await selectCards(writer.connection, {
      where: isNotNull(cards.deletedAt),
    });
    const card = selectElement(deletedCards, rowIndex);
    if (card) await restoreCard(writer, card.id);
  },
  async decorateBoard({ writer, optionIndex }) {
    const board = await getBoard(writer.connection, TEST_DATE);
    await updateBoard(writer, board, { background: `background-${optionIndex}` });
  },
  addRoutine: ({ writer, optionIndex }) =>
    startRoutines(writer, [
      { id: writer.createUuid(), text: `routine ${optionIndex}`, startDate: TEST_DATE },
    ]),
  async editRoutine({ writer, rowIndex, optionIndex }) {
    const routine = selectElement(await listRoutines(writer.connection), rowIndex);
    const edits = [
      { text: `routine ${optionIndex}` },
      { active: !routine?.active },
      { deletedAt: writer.timestamp },
    ];
    if (routine) {
      await updateRoutine(writer, { id: routine.id, ...selectElement(edits, optionIndex) });
    }
  },
  generateRoutineItems: ({ writer }) => generateRoutineItems(writer, TEST_DATE),
} satisfies Record<string, Edit>;
