export { default } from '../../src/features/conflicts/conflict-screen';
