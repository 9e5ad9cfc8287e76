export { default } from '../../src/features/boxes/forms/join-box-screen';
