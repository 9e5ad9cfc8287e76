export { default } from '../../src/features/boxes/forms/rename-box-screen';
