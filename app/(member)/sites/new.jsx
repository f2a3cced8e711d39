export { AddSiteScreen as default } from '../../../features/sites/AddSiteScreen';
