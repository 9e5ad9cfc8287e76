import { buildItem, parseChecklistDraft, splitItemText } from './checklist-draft';

function buildDraft(texts) {
  return { items: texts.map((text, index) => buildItem(String(index), text)), repeatChanges: {} };
}

describe('parseChecklistDraft', () => {
  it('trims items and drops blank ones', () => {
    expect(parseChecklistDraft(buildDraft([' Stretch ', ' '])).payload.items).toMatchObject([
      { text: 'Stretch' },
    ]);
  });

  it('refuses a new checklist without items', () => {
    expect(parseChecklistDraft(buildDraft(['']))).toHaveProperty('errors.items');
  });

  it('limits an item to 200 code points', () => {
    expect(parseChecklistDraft(buildDraft(['🌿'.repeat(200)]))).toHaveProperty('payload');
    expect(parseChecklistDraft(buildDraft(['🌿'.repeat(201)]))).toHaveProperty('errors.items');
  });

  it('accepts a merged checklist of more than 50 items', () => {
    expect(parseChecklistDraft(buildDraft(Array(60).fill('Task'))).payload.items).toHaveLength(60);
  });

  it('keeps the applied routine ids when their items are removed', () => {
    const savedPayload = { items: [], appliedRoutineIds: ['routine'] };

    expect(parseChecklistDraft(buildDraft([]), savedPayload).payload.appliedRoutineIds).toEqual([
      'routine',
    ]);
  });
});

describe('splitItemText', () => {
  it('makes an item of each pasted line', () => {
    expect(splitItemText('Milk\r\nEggs\n\nRice', 1)).toEqual(['Milk', 'Eggs', 'Rice']);
  });

  it('keeps the lines that exceed the item limit in the last item', () => {
    expect(splitItemText('Milk\nEggs\nRice', 49)).toEqual(['Milk', 'Eggs Rice']);
  });
});
