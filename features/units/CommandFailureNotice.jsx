import { Notice } from '../../components/Notice';

/** `description` says what the command asked for. */
export function CommandFailureNotice({ reason, description }) {
    return <Notice tone="critical" title={`Failed: ${reason}`} message={`Requested: ${description}`} />;
}
