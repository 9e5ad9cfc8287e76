export { default } from '../../src/features/circle/circle-screen';
