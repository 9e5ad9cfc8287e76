export { default } from '../../src/features/reminders/reminder-screen';
