export { default } from '../src/features/pro/pro-screen';
