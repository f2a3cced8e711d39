import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Notice } from './Notice';

/** `detail` is the second line: the cause and the age of the data. */
export function OfflineBanner({ detail }) {
    return (
        <Notice
            role="alert"
            tone="warning"
            icon={WifiOff}
            title="No internet – read-only cached view"
            message={detail}
        />
    );
}
