export { DeleteOrganisationScreen as default } from '../../../features/organisations/DeleteOrganisationScreen';
