import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { BottomSheet } from '../../components/BottomSheet';
import { Divider } from '../../components/Divider';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { OptionRow } from '../../components/OptionRow';
import { useMembership } from '../../hooks/useMembership';
import { useSession } from '../../hooks/useSession';
import { ROLE_LABELS } from './roleLabels';
import { useSwitchOrganisation } from './useSwitchOrganisation';

/** `sheet` is the result of `useSheet`. */
export function OrganisationSwitcher({ sheet }) {
    const memberships = useSession((session) => session.profile.memberships);
    const selectedMembership = useMembership();
    const switchOrganisation = useSwitchOrganisation();

    function selectMembership(membership) {
        if (membership.id === selectedMembership.id) {
            sheet.close();
        } else {
            sheet.closeThen(() => switchOrganisation(membership.org_id));
        }
    }

    const createNavigationHandler = (route) => () => sheet.closeThen(() => router.push(route));

    return (
        <BottomSheet {...sheet.props} title="Organisations">
            <View role="radiogroup" aria-label="Organisation">
                {memberships.map((membership) => (
                    <OptionRow
                        key={membership.id}
                        leading={<Avatar name={membership.org_name} />}
                        title={membership.org_name}
                        subtitle={ROLE_LABELS[membership.role]}
                        isSelected={membership.id === selectedMembership.id}
                        onPress={() => selectMembership(membership)}
                    />
                ))}
            </View>
            <Divider />
            <View>
                <ListRow
                    leading={<IconCircle icon={Ticket} tone="neutral" />}
                    title="Enter invite code"
                    onPress={createNavigationHandler('/accept-invite')}
                />
                <ListRow
                    leading={<IconCircle icon={Plus} tone="neutral" />}
                    title="New organisation"
                    onPress={createNavigationHandler('/create-organisation')}
                />
            </View>
        </BottomSheet>
    );
}
