export { default } from '../../src/application/navigation/tabs-layout';
