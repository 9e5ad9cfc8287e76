export { default } from '../../src/features/history/month-picker-screen';
