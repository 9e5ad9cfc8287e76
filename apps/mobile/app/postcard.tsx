export { default } from '../src/features/postcard/postcard-screen';
