export { default } from '../../src/features/cards/photo/viewer/photo-viewer-screen';
