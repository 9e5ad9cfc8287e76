export { default } from '../../src/features/cards/picker/card-picker-screen';
