export { default } from '../../../src/features/boxes/members/box-members-screen';
