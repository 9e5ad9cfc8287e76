export { default } from '../../src/features/history/history-screen';
