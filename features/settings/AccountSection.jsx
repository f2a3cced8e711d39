import { ListGroup } from '../../components/ListGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { SignOutRow } from './SignOutRow';

export function AccountSection() {
    return (
        <>
            <SectionLabel>Account</SectionLabel>
            <ListGroup>
                <SignOutRow />
            </ListGroup>
        </>
    );
}
