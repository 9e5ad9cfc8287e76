export { default } from '../../src/features/routines/routine-editor-screen';
