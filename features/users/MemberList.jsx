import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { NoResultsState } from '../../components/NoResultsState';
import { ScreenList } from '../../components/ScreenList';
import { SearchField } from '../../components/SearchField';
import { SectionLabel } from '../../components/SectionLabel';
import { spacing } from '../../constants/theme';
import { useIsOffline } from '../../hooks/useIsOffline';
import { matchesSearch } from '../../utils/search';
import { ROLE_LABELS } from '../organisations/roleLabels';
import { useSites } from '../sites/useSites';
import { MemberRow } from './MemberRow';

const SECTIONS = [
    { status: 'active', label: 'Members' },
    { status: 'invited', label: 'Invited' },
];

function createListItems(members) {
    return SECTIONS.flatMap(({ status, label }) => {
        const rows = members
            .filter((member) => member.status === status)
            .map((member, index, { length }) => ({
                type: 'member',
                key: member.id,
                member,
                isFirst: index === 0,
                isLast: index === length - 1,
            }));
        return rows.length > 0 ? [{ type: 'label', key: status, label }, ...rows] : [];
    });
}

export function MemberList({ members, onInvite, onRefresh, refreshing }) {
    const [query, setQuery] = useState('');
    const isOffline = useIsOffline();
    const sites = useSites().data?.items ?? [];
    const isOnlyMember = members.length === 1;
    const matchingMembers = members.filter(
        ({ name, email, role }) => isOnlyMember || matchesSearch(query, name, email, ROLE_LABELS[role]),
    );

    function renderItem({ item: { type, label, member, isFirst, isLast } }) {
        return type === 'label' ? (
            <SectionLabel style={styles.label}>{label}</SectionLabel>
        ) : (
            <MemberRow member={member} sites={sites} isFirst={isFirst} isLast={isLast} />
        );
    }

    return (
        <ScreenList
            data={createListItems(matchingMembers)}
            keyExtractor={(item) => item.key}
            getItemType={(item) => item.type}
            renderItem={renderItem}
            ItemSeparatorComponent={null}
            ListHeaderComponent={
                !isOnlyMember ? (
                    <SearchField value={query} onChangeText={setQuery} placeholder="Search people" />
                ) : null
            }
            ListEmptyComponent={<NoResultsState query={query} />}
            ListFooterComponent={
                isOnlyMember ? (
                    <EmptyState
                        compact
                        icon={UserPlus}
                        title="It’s just you so far"
                        message="Give colleagues and contractors a role and the sites they look after."
                        actionLabel="Send an invite"
                        actionDisabled={isOffline}
                        onAction={onInvite}
                    />
                ) : null
            }
            onRefresh={onRefresh}
            refreshing={refreshing}
        />
    );
}

const styles = StyleSheet.create({
    label: { paddingBottom: spacing.md },
});
