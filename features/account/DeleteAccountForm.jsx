import History from 'lucide-react-native/icons/history';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import { useForm } from 'react-hook-form';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { FormScreen } from '../../components/connected/FormScreen';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useSheet } from '../../components/useSheet';
import { useMutation } from '../../hooks/useMutation';
import { useRuntime } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { SoleAdminCard } from './SoleAdminCard';

/** `organisations` are those in which the user is the only admin. They are deleted with the account. */
export function DeleteAccountForm({ header, organisations }) {
    const { endSession } = useRuntime();
    const { showToast } = useToast();
    const sheet = useSheet();
    const form = useForm({
        defaultValues: { organisations: organisations.map(({ id }) => ({ id, name: '' })) },
    });
    const deletion = useMutation(
        async (api, body) => {
            await api.DELETE('/me', { body });
            showToast({ message: 'Your account was deleted.', tone: 'success' });
            endSession('signed_out');
        },
        { form },
    );
    const subject = ['Your account', ...organisations.map(({ name }) => name)].join(' and ');

    return (
        <FormScreen
            header={header}
            mutation={deletion}
            submitLabel="Delete my account"
            submitVariant="danger"
            onSubmit={form.handleSubmit(sheet.open)}
        >
            {organisations.map((organisation, index) => (
                <SoleAdminCard
                    key={organisation.id}
                    organisation={organisation}
                    control={form.control}
                    fieldName={`organisations.${index}.name`}
                />
            ))}
            <ListGroup>
                <ListRow
                    icon={UserRound}
                    title="Your name and e-mail address"
                    subtitle="Erased from Plenum."
                />
                <ListRow icon={Users} title="Your memberships" subtitle="You leave every organisation." />
                <ListRow
                    icon={History}
                    title="Your past actions"
                    subtitle="Stay in the audit trail as “deleted user”."
                />
            </ListGroup>
            <ConfirmationSheet
                {...sheet.props}
                danger
                title="Delete your account?"
                message={`${subject} will be deleted at once. This can’t be undone.`}
                confirmLabel="Delete"
                confirmDisabled={deletion.isDisabled}
                onConfirm={() => sheet.closeThen(() => deletion.mutate(form.getValues()))}
            />
        </FormScreen>
    );
}
