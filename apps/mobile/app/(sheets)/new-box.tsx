export { default } from '../../src/features/boxes/forms/new-box-screen';
