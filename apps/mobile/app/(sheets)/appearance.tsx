export { default } from '../../src/features/settings/appearance-screen';
