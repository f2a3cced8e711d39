import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import { BottomSheet } from '../../components/BottomSheet';
import { ExportButton } from '../../components/ExportButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { useSheet } from '../../components/useSheet';
import { useFileExport } from '../../hooks/useFileExport';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { formatDateRange } from '../../utils/calendarDate';
import { renderMonthlyReport } from '../reports/renderMonthlyReport';
import { listReportMonths } from '../reports/reportMonths';

/** `query` is that of the usage on screen, with its dates, or null until they are known. */
export function ExportMenu({ site, query, today }) {
    const menuSheet = useSheet();
    const monthSheet = useSheet();
    const temperatureUnit = useTemperatureUnit();
    const { exportCsv, exportPdf, pendingFormat, isDisabled } = useFileExport();

    function shareUsage() {
        exportCsv({
            name: `${site.name} usage ${query.from} to ${query.to}`,
            path: '/usage.csv',
            params: { query: { ...query, temperature_unit: temperatureUnit } },
        });
    }

    function shareReport(month) {
        const params = { path: { siteId: site.id }, query: { month } };
        exportPdf({
            name: `${site.name} report ${month}`,
            createHtml: async (api) =>
                renderMonthlyReport(await api.GET('/sites/{siteId}/report', { params }), temperatureUnit),
        });
    }

    return (
        <>
            <ExportButton isPending={Boolean(pendingFormat)} disabled={isDisabled} onPress={menuSheet.open} />
            <BottomSheet {...menuSheet.props} title="Export" subtitle={site.name}>
                <ListGroup>
                    <ListRow
                        icon={FileText}
                        title="Monthly report"
                        subtitle="A PDF to hand to the client"
                        onPress={() => menuSheet.closeThen(monthSheet.open)}
                    />
                    <ListRow
                        icon={FileSpreadsheet}
                        title="Spreadsheet (CSV)"
                        subtitle={query && `${formatDateRange(query)}, by ${query.interval}`}
                        disabled={!query}
                        onPress={() => menuSheet.closeThen(shareUsage)}
                    />
                </ListGroup>
            </BottomSheet>
            <OptionSheet
                {...monthSheet.props}
                title="Monthly report"
                subtitle={site.name}
                searchPlaceholder="Search months"
                options={listReportMonths(site, today)}
                onChange={(month) => monthSheet.closeThen(() => shareReport(month))}
            />
        </>
    );
}
