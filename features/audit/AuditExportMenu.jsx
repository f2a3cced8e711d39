import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import { BottomSheet } from '../../components/BottomSheet';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { ExportButton } from '../../components/ExportButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useSheet } from '../../components/useSheet';
import { useFileExport } from '../../hooks/useFileExport';
import { useMembership } from '../../hooks/useMembership';
import { formatNumber } from '../../utils/numbers';
import { fetchPrintableEntries, MAX_PDF_ENTRY_COUNT } from './fetchPrintableEntries';
import { renderAuditDocument } from './renderAuditDocument';

/** `filters` is the result of `useAuditFilters`. The share sheet opens only once these sheets are gone, as iOS requires. */
export function AuditExportMenu({ filters, disabled }) {
    const { org_name } = useMembership();
    const menuSheet = useSheet();
    const tooLongSheet = useSheet();
    const { exportCsv, exportPdf, pendingFormat, isDisabled } = useFileExport();
    const name = `${org_name} audit trail ${filters.today}`;
    const maxCount = formatNumber(MAX_PDF_ENTRY_COUNT);

    function shareCsv() {
        exportCsv({ name, path: '/audit.csv', params: { query: filters.query } });
    }

    async function createHtml(api) {
        const entries = await fetchPrintableEntries(api, filters.query);
        if (entries === null) {
            tooLongSheet.open();
            return null;
        }
        return renderAuditDocument(entries, {
            organisationName: org_name,
            filterLabels: filters.labels,
            currentTime: Date.now(),
        });
    }

    return (
        <>
            <ExportButton
                isPending={Boolean(pendingFormat)}
                disabled={disabled || isDisabled}
                onPress={menuSheet.open}
            />
            <BottomSheet {...menuSheet.props} title="Export" subtitle={filters.labels.join(' · ')}>
                <ListGroup>
                    <ListRow
                        icon={FileText}
                        title="Document (PDF)"
                        subtitle={`For reading and printing, up to ${maxCount} entries`}
                        onPress={() => menuSheet.closeThen(() => exportPdf({ name, createHtml }))}
                    />
                    <ListRow
                        icon={FileSpreadsheet}
                        title="Spreadsheet (CSV)"
                        subtitle="Every entry that fits the filters"
                        onPress={() => menuSheet.closeThen(shareCsv)}
                    />
                </ListGroup>
            </BottomSheet>
            <ConfirmationSheet
                {...tooLongSheet.props}
                title="Too long for a PDF"
                message={`More than ${maxCount} entries fit these filters. Export them all as a spreadsheet, or narrow the filters.`}
                confirmLabel="Export CSV"
                onConfirm={() => tooLongSheet.closeThen(shareCsv)}
            />
        </>
    );
}
