export { default } from '../../src/features/board/today-screen';
