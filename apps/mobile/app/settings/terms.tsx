export { default } from '../../src/features/settings/legal/terms-screen';
