import { millisecondsInHour } from 'date-fns/constants';
import * as fc from 'fast-check';
import { createHash, randomUUID } from 'node:crypto';
import { v4 as createUuidV4 } from 'uuid';

import { TEST_DATE } from '../../test/factories';
import { SimulatedDevice } from './simulated-device';
import { TextTracker } from './text-tracker';
import { USER_EDITS } from './user-edits';

const DEVICE_COUNT = 3;

const DEVICE_EVENTS = {
  signIn: (device) => device.signIn(),
  advanceExchange: (device) => device.transport.advanceExchange(),
  dropExchange: async (device) => device.transport.dropExchange(),
  async dropResponse(device) {
    await device.transport.advanceExchange();
    device.transport.dropExchange();
  },
  startSync: async (device) => void device.app.engine.requestSync(),
  completeSync: (device) => device.completeSync(),
  restart: (device) => device.restart(),
} satisfies Record<string, (device: SimulatedDevice) => Promise<void>>;

type EditName = keyof typeof USER_EDITS;
type ActionName = EditName | keyof typeof DEVICE_EVENTS;

// Few cards and many edits, so that devices often change the same card.
const ACTION_WEIGHTS: [ActionName, number][] = [
  ['addNote', 1],
  ['addChecklist', 1],
  ['editCard', 18],
  ['openEditor', 4],
  ['closeEditor', 4],
  ['moveCard', 4],
  ['deleteCard', 2],
  ['restoreCard', 2],
  ['resolveConflict', 4],
  ['decorateBoard', 1],
  ['addRoutine', 1],
  ['editRoutine', 2],
  ['generateRoutineItems', 5],
  ['signIn', 3],
  ['advanceExchange', 12],
  ['dropExchange', 2],
  ['dropResponse', 4],
  ['startSync', 3],
  ['completeSync', 10],
  ['restart', 3],
];

const stepArbitrary = fc.record({
  action: fc.oneof(
    ...ACTION_WEIGHTS.map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })),
  ),
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  rowIndex: fc.nat(999),
  optionIndex: fc.nat(999),
});

const deviceArbitrary = fc.record({
  clockSkewMs: fc.constantFrom(
    0,
    1000,
    -1000,
    millisecondsInHour,
    -millisecondsInHour,
    72 * millisecondsInHour,
    -72 * millisecondsInHour,
  ),
  isSignedIn: fc.constantFrom(true, true, true, false),
});

export const scenarioArbitrary = fc.record({
  deviceSettings: fc.array(deviceArbitrary, { minLength: DEVICE_COUNT, maxLength: DEVICE_COUNT }),
  steps: fc.array(stepArbitrary, { maxLength: 160, size: 'max' }),
});

type Generated<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Step = Generated<typeof stepArbitrary>;
type Scenario = Generated<typeof scenarioArbitrary>;

/** Gives the devices that are signed in the same note, checklist and routine to start from. */
const INITIAL_STEPS: Step[] = (
  [
    ['addNote', 0],
    ['addChecklist', 0],
    ['addRoutine', 0],
    ['completeSync', 0],
    ['completeSync', 1],
    ['completeSync', 2],
  ] as const
).map(([action, deviceIndex]) => ({ action, deviceIndex, rowIndex: 0, optionIndex: 0 }));

function isEditName(name: ActionName): name is EditName {
  return name in USER_EDITS;
}

/** The devices of one new account. Clocks and row ids depend only on the steps taken. */
export class Simulation {
  readonly devices: SimulatedDevice[] = [];
  readonly tracker = new TextTracker();
  private readonly loginName = randomUUID();
  private timeMs = Date.parse(`${TEST_DATE}T12:00:00Z`);
  private uuidCount = 0;

  async addDevice(clockSkewMs = 0): Promise<SimulatedDevice> {
    const device = await SimulatedDevice.launch({
      loginName: this.loginName,
      getCurrentTime: () => new Date(this.timeMs + clockSkewMs),
      createUuid: () =>
        createUuidV4({ random: createHash('sha256').update(String(++this.uuidCount)).digest() }),
    });
    this.devices.push(device);
    return device;
  }

  async runScenario({ deviceSettings, steps }: Scenario): Promise<void> {
    for (const { clockSkewMs, isSignedIn } of deviceSettings) {
      const device = await this.addDevice(clockSkewMs);
      if (isSignedIn) await device.signIn();
    }
    for (const step of [...INITIAL_STEPS, ...steps]) await this.runStep(step);
  }

  async syncAllDevices(): Promise<void> {
    for (const device of this.devices) {
      await device.signIn();
      await device.completeSync();
    }
  }

  shutDown(): void {
    this.devices.forEach((device) => device.shutDown());
  }

  private async runStep({ action, deviceIndex, ...indexes }: Step): Promise<void> {
    const { devices, tracker } = this;
    const device = devices[deviceIndex];
    if (!device) throw new Error(`no device at deviceIndex=${deviceIndex}`);
    this.timeMs += 1000;
    if (isEditName(action)) {
      await device.app.store.write<unknown>((writer) =>
        USER_EDITS[action]({ writer, device, tracker, ...indexes }),
      );
    } else await DEVICE_EVENTS[action](device);
    await device.waitUntilBlocked();
  }
}
