export { AcceptInviteScreen as default } from '../../features/organisations/AcceptInviteScreen';
