export { default } from '../../src/features/settings/settings-screen';
