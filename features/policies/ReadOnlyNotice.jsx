import Eye from 'lucide-react-native/icons/eye';
import { Notice } from '../../components/Notice';

/** `subject` is a plural noun such as "policies". */
export function ReadOnlyNotice({ subject }) {
    return (
        <Notice tone="neutral" icon={Eye} message={`View only. Managers and admins can change ${subject}.`} />
    );
}
