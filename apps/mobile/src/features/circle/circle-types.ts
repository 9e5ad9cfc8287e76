import type { ApiSchemas } from '@dayleaf/types';

import type { LocalDate } from '../../shared/dates/local-date';

export type Circle = ApiSchemas['CircleResponse'];
export type Friend = ApiSchemas['FriendResponse'];
export type Invite = ApiSchemas['InviteResponse'];
export type InviterResponse = ApiSchemas['InviterResponse'];
export type UserSummary = ApiSchemas['UserSummary'];
export type FeedDay = ApiSchemas['FeedDay'];
export type SharedDay = ApiSchemas['SharedDayResponse'];
export type Reaction = ApiSchemas['ReactionResponse'];
export type DayComment = ApiSchemas['CommentResponse'];
export type Activity = ApiSchemas['ActivityResponse'];

/** Identifies one user's day. Board ids repeat across users. */
export interface DayKey {
  ownerId: string;
  date: LocalDate;
}
