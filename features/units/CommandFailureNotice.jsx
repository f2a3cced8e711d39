import lowerFirst from 'lodash/lowerFirst';
import { Notice } from '../../components/Notice';
import { useAnnouncement } from '../../components/useAnnouncement';

/** `description` says what the command asked for. */
export function CommandFailureNotice({ reason, description }) {
    const title = `Failed: ${lowerFirst(reason)}`;
    useAnnouncement(title);
    return <Notice tone="critical" title={title} message={`Requested: ${description}`} />;
}
