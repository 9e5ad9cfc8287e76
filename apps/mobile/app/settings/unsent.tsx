export { default } from '../../src/features/backup/rejected-rows-screen';
