import ScrollText from 'lucide-react-native/icons/scroll-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { BackHeader } from '../../components/BackHeader';
import { ConnectedScreen } from '../../components/connected/ConnectedScreen';
import { EmptyState } from '../../components/EmptyState';
import { SkeletonList } from '../../components/SkeletonList';
import { useMembership } from '../../hooks/useMembership';
import { usePagedResource } from '../../hooks/usePagedResource';
import { usePermission } from '../../hooks/usePermission';
import { AuditExportMenu } from './AuditExportMenu';
import { AuditFilters } from './AuditFilters';
import { AuditList } from './AuditList';
import { useAuditFilters } from './useAuditFilters';

function NoEntriesState({ filters }) {
    return filters.isFiltered ? (
        <EmptyState
            icon={SearchX}
            title="No matching entries"
            message="Nothing was recorded that fits all of these filters."
            actionLabel="Clear filters"
            onAction={filters.clear}
        />
    ) : (
        <EmptyState
            icon={ScrollText}
            title="Nothing recorded yet"
            message="Every change at your sites appears here, with who made it."
        />
    );
}

export function AuditScreen() {
    const { org_name } = useMembership();
    const canReadAudit = usePermission('audit.read');
    const filters = useAuditFilters();
    const audit = usePagedResource('/audit', { params: { query: filters.query } });
    const hasEntries = audit.items.length > 0;

    return (
        <ConnectedScreen
            resource={audit}
            scrollable={!hasEntries}
            skeleton={<SkeletonList rowCount={6} rowHeight={104} hasIcons={false} />}
            header={
                <>
                    <BackHeader
                        title="Audit trail"
                        subtitle={org_name}
                        actions={canReadAudit && <AuditExportMenu filters={filters} disabled={!hasEntries} />}
                    />
                    {canReadAudit && <AuditFilters filters={filters} />}
                </>
            }
        >
            {() =>
                hasEntries ? (
                    // The key returns the list to its top when a filter changes.
                    <AuditList key={JSON.stringify(filters.query)} audit={audit} filters={filters} />
                ) : (
                    <NoEntriesState filters={filters} />
                )
            }
        </ConnectedScreen>
    );
}
