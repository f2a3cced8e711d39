export { CreateOrganisationScreen as default } from '../../features/organisations/CreateOrganisationScreen';
