export { default } from '../../src/features/circle/sharing/share-day-screen';
