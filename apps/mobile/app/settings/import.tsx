export { default } from '../../src/features/import/import-screen';
