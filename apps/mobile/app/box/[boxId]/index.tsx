export { default } from '../../../src/features/boxes/board/box-screen';
