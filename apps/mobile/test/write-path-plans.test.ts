import { readPendingCounts } from '../src/features/backup/pending-counts';
import { countPendingUploads, listQueuedUploads } from '../src/features/media/media-repository';
import { removeCardsOfOtherBoxes, storeRecords } from '../src/infrastructure/sync/record-storage';
import { buildCard } from './factories';
import { listPlanSteps } from './query-plan';

const card = buildCard('photo');

it.each([
  [
    'saving a card',
    (writer) => writer.applyChanges([{ entityType: 'card', before: null, after: card }]),
  ],
  [
    'storing server records',
    ({ connection }) => storeRecords(connection, [{ entityType: 'card', revision: 1, row: card }]),
  ],
  ['removing box cards', ({ connection }) => removeCardsOfOtherBoxes(connection, [])],
  ['counting what is not backed up', ({ connection }) => readPendingCounts(connection)],
  ['counting a card’s uploads', ({ connection }) => countPendingUploads(connection, ['id'])],
  ['listing uploads', ({ connection }) => listQueuedUploads(connection, false)],
  ['listing Pro uploads', ({ connection }) => listQueuedUploads(connection, true)],
])('%s scans no table that grows with the journal', async (_name, operation) => {
  const steps = await listPlanSteps(operation);

  expect(steps).toContainEqual(expect.stringMatching(/^SEARCH /));
  expect(
    steps.filter((step) => /^SCAN (boards|cards|card_photos|media)\b|AUTOMATIC/.test(step)),
  ).toEqual([]);
});
