import type { ChecklistItem } from '@dayleaf/types';
import { randomUUID } from 'node:crypto';

import { TEST_DATE } from '../../../test/factories';
import {
  createFakeNotifications,
  type FakeNotifications,
} from '../../../test/fakes/fake-notifications';
import { addTestCard, createTestStore, saveTestCards } from '../../../test/test-store';
import type { JournalStore } from '../../infrastructure/journal/journal-store';
import { deleteCard } from '../cards/storage/card-repository';
import { updateProfileSettings } from '../profile-settings/profile-settings-repository';
import { appendRoutineItems, buildDefaultRoutineCard } from '../routines/routine-card';
import { planReminders } from './reminder-planner';
import { reconcileReminders } from './reminder-reconciler';
import { getReminderSchedule } from './reminder-repository';

const TODAY_TRIGGER = '2027-01-08T21:00';
const TOMORROW_TRIGGER = '2027-01-09T21:00';

let store: JournalStore;
let notifications: FakeNotifications;

function setReminderTime(reminderTime: string | null) {
  return store.write((writer) => updateProfileSettings(writer, { reminderTime }));
}

async function buildPlan({ time = '18:00', timeZone = 'UTC' } = {}) {
  const schedule = await store.read((connection) => getReminderSchedule(connection, TEST_DATE));
  return planReminders(schedule, new Date(`${TEST_DATE}T${time}:00Z`), timeZone);
}

/** Returns the UTC trigger times that are pending afterwards, earliest first. */
async function runReconciliation(options?: Parameters<typeof buildPlan>[0]) {
  await reconcileReminders(notifications, await buildPlan(options));
  return notifications
    .listScheduled()
    .map(({ triggerAt }) => triggerAt.toISOString().slice(0, 16))
    .sort();
}

function addRoutineCard(editItems = (items: ChecklistItem[]) => items) {
  const card = appendRoutineItems(buildDefaultRoutineCard(TEST_DATE), [
    { id: randomUUID(), text: 'Stretch' },
  ]);
  const payload = { ...card.payload, items: editItems(card.payload.items) };
  return saveTestCards(store, [{ ...card, payload }]);
}

beforeEach(async () => {
  store = await createTestStore();
  notifications = createFakeNotifications();
  await setReminderTime('21:00');
  await runReconciliation();
});

describe('a reminder set for 21:00', () => {
  it('is pending for eight weeks, starting today', async () => {
    const triggers = await runReconciliation();

    expect(triggers).toHaveLength(56);
    expect(triggers[0]).toBe(TODAY_TRIGGER);
  });

  it('starts tomorrow once its time has passed', async () => {
    expect((await runReconciliation({ time: '21:01' }))[0]).toBe(TOMORROW_TRIGGER);
  });

  it('starts tomorrow after a note is added at 18:00', async () => {
    await addTestCard(store, 'note');

    expect((await runReconciliation())[0]).toBe(TOMORROW_TRIGGER);
  });

  it('is pending today again after the only card is deleted', async () => {
    const card = await addTestCard(store, 'note');
    await runReconciliation();

    await store.write((writer) => deleteCard(writer, card));

    expect((await runReconciliation())[0]).toBe(TODAY_TRIGGER);
  });

  it('is not skipped for an unedited routine card', async () => {
    await addRoutineCard();

    expect((await runReconciliation())[0]).toBe(TODAY_TRIGGER);
  });

  it('is skipped after a routine item is checked', async () => {
    await addRoutineCard((items) => items.map((item) => ({ ...item, done: true })));

    expect((await runReconciliation())[0]).toBe(TOMORROW_TRIGGER);
  });

  it('is skipped after an item is added to the routine card', async () => {
    await addRoutineCard((items) => [
      ...items,
      { id: randomUUID(), text: 'Call Ana', done: false, routineId: null },
    ]);

    expect((await runReconciliation())[0]).toBe(TOMORROW_TRIGGER);
  });

  it('is pending once per date at 21:30 after a change and three relaunches', async () => {
    await setReminderTime('21:30');

    await runReconciliation();
    await runReconciliation();
    const triggers = await runReconciliation();

    expect(triggers).toHaveLength(56);
    expect(new Set(triggers.filter((trigger) => trigger.endsWith('T21:30'))).size).toBe(56);
  });

  it('follows a change of time zone', async () => {
    expect((await runReconciliation({ timeZone: 'America/Chicago' }))[0]).toBe('2027-01-09T03:00');
  });

  it('is canceled when it is turned off', async () => {
    await setReminderTime(null);

    expect(await runReconciliation()).toEqual([]);
  });
});

describe('reconcileReminders', () => {
  it('schedules nothing when the plan is unchanged', async () => {
    const scheduleNotification = jest.spyOn(notifications, 'scheduleNotification');

    await runReconciliation();

    expect(scheduleNotification).not.toHaveBeenCalled();
  });

  it('schedules a reminder from an earlier launch again', async () => {
    const reminder = { id: 'reminder:1', title: '', body: '', triggerAt: new Date() };
    await notifications.scheduleNotification(reminder);
    const scheduleNotification = jest.spyOn(notifications, 'scheduleNotification');

    await reconcileReminders(notifications, [reminder]);

    expect(scheduleNotification).toHaveBeenCalledWith(reminder);
  });

  it('keeps notifications that are not reminders', async () => {
    await notifications.scheduleNotification({
      id: 'other',
      title: '',
      body: '',
      triggerAt: new Date(),
    });

    await reconcileReminders(notifications, []);

    expect(await notifications.listScheduledIds()).toEqual(['other']);
  });

  it('applies the later of two concurrent plans', async () => {
    await setReminderTime('22:00');
    const earlierPlan = await buildPlan();

    await Promise.all([
      reconcileReminders(notifications, earlierPlan),
      reconcileReminders(notifications, []),
    ]);

    expect(await notifications.listScheduledIds()).toEqual([]);
  });
});
