export { default } from '../../src/features/settings/about-screen';
