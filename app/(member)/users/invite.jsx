export { InviteScreen as default } from '../../../features/users/InviteScreen';
