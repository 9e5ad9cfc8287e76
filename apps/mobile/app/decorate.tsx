export { default } from '../src/features/decorate/decorate-screen';
