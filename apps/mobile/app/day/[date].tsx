export { default } from '../../src/features/board/day-screen';
