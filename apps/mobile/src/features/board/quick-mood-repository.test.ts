import { TEST_DATE } from '../../../test/factories';
import { createTestStore } from '../../../test/test-store';
import { listBoardCards } from '../cards/storage/card-repository';
import { addMoodIfMissing } from './quick-mood-repository';

describe('addMoodIfMissing', () => {
  it('adds one card for two concurrent calls', async () => {
    const store = await createTestStore();

    await Promise.all(
      [4, 5].map((level) =>
        store.write((writer) => addMoodIfMissing(writer, { date: TEST_DATE, level })),
      ),
    );

    const cards = await store.read((connection) => listBoardCards(connection, TEST_DATE));
    expect(cards).toMatchObject([{ type: 'mood', payload: { level: 4 } }]);
  });
});
