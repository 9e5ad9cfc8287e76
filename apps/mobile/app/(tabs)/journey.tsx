export { default } from '../../src/features/journey/journey-screen';
