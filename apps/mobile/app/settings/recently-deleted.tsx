export { default } from '../../src/features/recently-deleted/recently-deleted-screen';
