export { default } from '../../src/features/account/account-screen';
