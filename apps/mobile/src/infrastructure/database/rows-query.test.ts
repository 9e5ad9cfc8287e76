import { sanitizeText } from '@dayleaf/types';
import * as fc from 'fast-check';

import { buildCard, TEST_DATE } from '../../../test/factories';
import { createNodeSqlDriver } from '../../../test/node-sql-driver';
import { buildDefaultBoard } from '../../features/cards/storage/board-repository';
import { openDatabase } from './database';
import { buildRowsQuery } from './rows-query';
import { boards, cards } from './schema/journal';

/** Resolves with the raw values that the statement of `buildInsert` stores. */
async function readInsertedValues(buildInsert) {
  const database = await openDatabase(createNodeSqlDriver());
  return database.write((connection) => buildInsert(connection).returning().values());
}

async function expectSameValues(table, rows) {
  const expected = await readInsertedValues((connection) => connection.insert(table).values(rows));

  const actual = await readInsertedValues((connection) =>
    connection.insert(table).select(buildRowsQuery(table, rows)),
  );

  expect(actual).toHaveLength(rows.length);
  expect(actual).toEqual(expected);
}

describe('buildRowsQuery', () => {
  it('stores any text as values() does, in a text column and in a JSON column', async () => {
    const textArbitrary = fc.oneof(fc.string({ unit: 'binary' }), fc.json()).map(sanitizeText);

    await fc.assert(
      fc.asyncProperty(textArbitrary, (text) =>
        expectSameValues(cards, [
          { ...buildCard('note', { payload: { text } }), revision: 2 ** 40, searchText: text },
        ]),
      ),
      { seed: 1, numRuns: 50 },
    );
  });

  it.each([true, false])('stores %s as values() does', (sharedWithCircle) =>
    expectSameValues(boards, [{ ...buildDefaultBoard(TEST_DATE), revision: 0, sharedWithCircle }]),
  );
});
