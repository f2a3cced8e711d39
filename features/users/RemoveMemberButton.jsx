import { router } from 'expo-router';
import UserMinus from 'lucide-react-native/icons/user-minus';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { useSheet } from '../../components/useSheet';
import { useMembership } from '../../hooks/useMembership';
import { useSheetMutation } from '../../hooks/useSheetMutation';
import { useExitOrganisation } from '../organisations/useExitOrganisation';
import { getMemberName } from './memberDescriptions';

function getRemovalTexts(member, isSelf, organisationName) {
    if (member.status === 'invited') {
        return {
            label: 'Revoke invite',
            title: 'Revoke this invite?',
            message: `The code that was sent to ${member.email} stops working.`,
            confirmLabel: 'Revoke',
        };
    }
    if (isSelf) {
        return {
            label: 'Remove member',
            title: `Remove yourself from ${organisationName}?`,
            message: 'You lose access at once, and need a new invite to come back.',
            confirmLabel: 'Remove',
        };
    }
    return {
        label: 'Remove member',
        title: 'Remove this member?',
        message: `${getMemberName(member)} loses access to ${organisationName} at once. Their past actions stay in the audit trail.`,
        confirmLabel: 'Remove',
    };
}

export function RemoveMemberButton({ member, isSelf, isLastAdmin, onBeforeLeave }) {
    const sheet = useSheet();
    const exitOrganisation = useExitOrganisation();
    const { label, message, ...sheetTexts } = getRemovalTexts(member, isSelf, useMembership().org_name);
    const removal = useSheetMutation(sheet.props.visible, async (api) => {
        await api.DELETE('/users/{memberId}', { params: { path: { memberId: member.id } } });
        // The live update can unmount this button before the reply arrives, which would skip `onSuccess`.
        onBeforeLeave();
        if (isSelf) {
            await exitOrganisation();
        } else {
            router.dismissTo('/users');
        }
    });

    return (
        <>
            <IconButton
                icon={UserMinus}
                label={label}
                variant="danger"
                disabled={removal.isDisabled}
                onPress={sheet.open}
            />
            <ConfirmationSheet
                {...sheet.props}
                {...sheetTexts}
                danger
                message={isLastAdmin ? undefined : message}
                confirmDisabled={isLastAdmin || removal.isDisabled}
                loading={removal.isPending}
                error={removal.errorMessage}
                onConfirm={() => removal.mutate()}
            >
                {isLastAdmin && (
                    <Notice
                        tone="warning"
                        title="The only admin can’t be removed"
                        message="An organisation needs at least one admin. Make someone else an admin first."
                    />
                )}
            </ConfirmationSheet>
        </>
    );
}
