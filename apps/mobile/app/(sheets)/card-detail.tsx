export { default } from '../../src/features/cards/detail/card-detail-screen';
