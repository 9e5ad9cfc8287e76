import type { components } from './api';
import type { Board, Card, ProfileSettings, Routine } from './rows';

export type { paths as ApiPaths } from './api';

/** The request and response bodies of the server, by their OpenAPI names. */
export type ApiSchemas = components['schemas'];

export type Profile = ApiSchemas['ProfileResponse'];
export type SyncRecord = ApiSchemas['PullResponse']['records'][number];

type IsEquivalent<Left, Right> = [Left, Right] extends [Right, Left] ? true : false;
type Assert<Condition extends true> = Condition;

/** Fails to compile when a zod row schema and the server's model differ. */
export type RowSchemaAssertions = [
  Assert<IsEquivalent<Board, ApiSchemas['BoardRow']>>,
  Assert<IsEquivalent<Card, ApiSchemas['CardRecord']['row']>>,
  Assert<IsEquivalent<Routine, ApiSchemas['RoutineRow']>>,
  Assert<IsEquivalent<ProfileSettings, ApiSchemas['ProfileSettingsRow']>>,
];
