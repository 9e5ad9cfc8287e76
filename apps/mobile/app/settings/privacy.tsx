export { default } from '../../src/features/settings/legal/privacy-screen';
