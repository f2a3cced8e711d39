import { BackHeader } from '../BackHeader';
import { DeniedState } from '../DeniedState';
import { Screen } from '../Screen';

/** For a route that the member's role is not offered, but that a link or a change of role has led to. */
export function DeniedScreen({ title, message }) {
    return (
        <Screen header={<BackHeader title={title} />}>
            <DeniedState message={message} />
        </Screen>
    );
}
