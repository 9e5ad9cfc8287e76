export { default } from '../../src/features/archive/export-screen';
