import type { FakeReceiptState, FakeStoreResponse } from '../../test/fakes/fake-billing';
import type { DevPermission } from '../dev-settings';

type Options<Value> = readonly { value: Value; label: string }[];

export const PRO_STATUS_OPTIONS: Options<FakeReceiptState> = [
  { value: 'active', label: 'Active' },
  { value: 'canceled', label: 'Not renewing' },
  { value: 'past_due', label: 'Past due' },
  { value: 'on_hold', label: 'On hold' },
  { value: 'lapsed', label: 'Lapsed' },
];

export const STORE_RESPONSE_OPTIONS: Options<FakeStoreResponse> = [
  { value: 'success', label: 'Success' },
  { value: 'pending', label: 'Pending' },
  { value: 'canceled', label: 'Cancelled' },
  { value: 'failure', label: 'Failure' },
  { value: 'unavailable', label: 'Unavailable' },
  { value: 'unreachable', label: 'Unreachable' },
  { value: 'unresponsive', label: 'No answer' },
];

export const PERMISSION_OPTIONS: Options<DevPermission> = [
  { value: 'camera', label: 'Camera' },
  { value: 'photos', label: 'Photos' },
  { value: 'location', label: 'Location' },
  { value: 'notifications', label: 'Notifications' },
];
