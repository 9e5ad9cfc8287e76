export { default } from '../../src/features/circle/invites/accept-invite-screen';
