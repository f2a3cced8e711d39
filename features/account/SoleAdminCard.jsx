import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { IconCircle } from '../../components/IconCircle';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../constants/theme';
import { useSession } from '../../hooks/useSession';
import { TypedNameField } from '../organisations/TypedNameField';

/** The two ways on for an organisation's only admin: hand it over, or delete it with the account. */
export function SoleAdminCard({ organisation, control, fieldName }) {
    const selectOrganisation = useSession((session) => session.selectOrganisation);
    const hasOtherMembers = organisation.other_member_count > 0;

    function openUsers() {
        selectOrganisation(organisation.id);
        router.push('/users');
    }

    return (
        <Card style={styles.card}>
            <View style={styles.heading}>
                <IconCircle icon={TriangleAlert} tone="warning" />
                <Text variant="subheading" role="heading" style={styles.title}>
                    You are the only admin of {organisation.name}
                </Text>
            </View>
            <Text color={colors.textSecondary}>
                {hasOtherMembers
                    ? 'To keep it running for your team, make someone else an admin first.'
                    : 'To keep it, invite another admin and wait until they have joined.'}
            </Text>
            <Button
                label={hasOtherMembers ? 'Choose an admin' : 'Invite an admin'}
                variant="secondary"
                icon={Users}
                onPress={openUsers}
            />
            <Divider />
            <Text color={colors.textSecondary}>
                Or delete it with your account. Its sites and history are erased, and its gateways released.
            </Text>
            <TypedNameField control={control} name={fieldName} organisationName={organisation.name} />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.md },
    heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    title: { flex: 1 },
});
