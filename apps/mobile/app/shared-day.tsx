export { default } from '../src/features/circle/shared-day/shared-day-screen';
