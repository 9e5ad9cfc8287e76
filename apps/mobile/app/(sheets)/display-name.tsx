export { default } from '../../src/features/account/display-name-screen';
