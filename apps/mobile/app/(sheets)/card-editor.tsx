export { default } from '../../src/features/cards/editor/card-editor-screen';
