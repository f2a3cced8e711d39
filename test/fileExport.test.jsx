import { screen } from '@testing-library/react-native';

import { Button } from '../components/Button';
import { PROBLEMS } from '../dev/fakeApi/replies';
import { useFileExport } from '../hooks/useFileExport';
import { renderApp } from './support/renderApp';
import { pressButton } from './support/userActions';

function ExportProbe() {
    const { exportCsv, exportPdf, pendingFormat } = useFileExport();
    const createHtml = async (api) => `<p>${(await api.GET('/me')).email}</p>`;

    return (
        <>
            <Button
                label="CSV"
                loading={pendingFormat === 'csv'}
                onPress={() => exportCsv({ name: 'Hotel 1/2', path: '/sites' })}
            />
            <Button label="PDF" onPress={() => exportPdf({ name: 'report', createHtml })} />
        </>
    );
}

function renderExportProbe() {
    return renderApp({ route: '/export-probe', extraRoutes: { '(member)/export-probe': ExportProbe } });
}

test('shares an authenticated response under a valid file name', async () => {
    const { device } = await renderExportProbe();

    await pressButton('CSV');

    expect(device.sharedFiles).toEqual([
        { name: 'Hotel-1-2.csv', content: expect.stringContaining('Harbour') },
    ]);
});

test('shares HTML as a PDF', async () => {
    const { device } = await renderExportProbe();

    await pressButton('PDF');

    expect(device.sharedFiles).toEqual([{ name: 'report.pdf', content: '<p>admin@example.com</p>' }]);
});

test('reports progress while the download runs', async () => {
    const { fakeApi } = await renderExportProbe();
    fakeApi.stallRoute('GET /sites');

    await pressButton('CSV');

    expect(screen.getByRole('button', { name: 'CSV' })).toBeBusy();
});

test('shares no file when the server refuses', async () => {
    const { fakeApi, device } = await renderExportProbe();
    fakeApi.failRoute('GET /sites', PROBLEMS.denied);

    await pressButton('CSV');

    expect(device.sharedFiles).toEqual([]);
});

test('shows a failure of the device', async () => {
    const { device } = await renderExportProbe();
    jest.spyOn(device.services.fileExporter, 'sharePdf').mockRejectedValue(new Error('No space left'));

    await pressButton('PDF');

    expect(screen.getByText('The file could not be saved or shared.')).toBeOnTheScreen();
});
