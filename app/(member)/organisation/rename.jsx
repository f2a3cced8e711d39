export { RenameOrganisationScreen as default } from '../../../features/organisations/RenameOrganisationScreen';
