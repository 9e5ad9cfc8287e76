export { default } from '../../src/features/currency/currency-screen';
