export { default } from '../../src/features/routines/routines-screen';
