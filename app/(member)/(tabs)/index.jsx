export { SitesScreen as default } from '../../../features/sites/SitesScreen';
