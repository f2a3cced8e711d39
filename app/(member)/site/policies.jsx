export { PoliciesScreen as default } from '../../../features/policies/PoliciesScreen';
