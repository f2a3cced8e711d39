import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { BarChart } from '../components/charts/BarChart';
import { createChartLayout, selectLabelIndexes } from '../components/charts/chartLayout';
import { LineChart } from '../components/charts/LineChart';
import { DateRangeSheet } from '../components/DateRangeSheet';
import { OptionSheet } from '../components/OptionSheet';

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

beforeEach(() => jest.useFakeTimers());

/** Renders an open sheet and returns its `onChange` mock. */
function renderSheet(Sheet, props) {
    const onChange = jest.fn();
    render(
        <SafeAreaInsetsContext value={INSETS}>
            <Sheet visible title="Choose" onClose={jest.fn()} onChange={onChange} {...props} />
        </SafeAreaInsetsContext>,
    );
    return onChange;
}

function pressControl(name, role = 'button') {
    fireEvent.press(screen.getByRole(role, { name }));
}

describe('DateRangeSheet', () => {
    const props = { value: null, today: '2026-09-20' };

    test('applies a preset at once', () => {
        const onChange = renderSheet(DateRangeSheet, props);

        pressControl('7 days');

        expect(onChange).toHaveBeenCalledWith({ from: '2026-09-14', to: '2026-09-20' });
    });

    test('orders two dates chosen last day first', () => {
        const onChange = renderSheet(DateRangeSheet, props);

        pressControl('12 Sep 2026');
        pressControl('3 Sep 2026');
        pressControl('Apply');

        expect(onChange).toHaveBeenCalledWith({ from: '2026-09-03', to: '2026-09-12' });
    });

    test('disables future dates', () => {
        renderSheet(DateRangeSheet, props);

        expect(screen.getByRole('button', { name: '21 Sep 2026' })).toBeDisabled();
    });

    test('refuses a range longer than maxDayCount', () => {
        renderSheet(DateRangeSheet, { ...props, maxDayCount: 7 });

        pressControl('1 Sep 2026');
        pressControl('8 Sep 2026');

        expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
    });
});

describe('OptionSheet', () => {
    test('reports several choices together on Done', () => {
        const options = ['Hotel', 'Library', 'Offices'].map((label) => ({ value: label, label }));
        const onChange = renderSheet(OptionSheet, { options, multiple: true, value: ['Hotel'] });

        pressControl('Hotel', 'checkbox');
        pressControl('Offices', 'checkbox');
        pressControl('Done');

        expect(onChange.mock.calls).toEqual([[['Offices']]]);
    });
});

describe.each([
    ['BarChart', BarChart],
    ['LineChart', LineChart],
])('%s', (_name, Chart) => {
    const points = [
        { label: 'Mon', values: [4] },
        { label: 'Tue', values: [null] },
    ];

    function touchChart(locationX) {
        const touchLayer = screen.getByRole('img').children.at(-1);
        fireEvent(touchLayer, 'responderStart', { nativeEvent: { locationX } });
    }

    test('gives screen readers its summary', () => {
        render(<Chart points={points} summary="4 hours in total" />);

        expect(screen.getByRole('img', { name: '4 hours in total' })).toBeOnTheScreen();
    });

    test('shows the value of the touched point', () => {
        render(<Chart points={points} formatValue={(hours) => `${hours} h`} />);

        touchChart(40);

        expect(screen.getByText('Mon · 4 h')).toBeOnTheScreen();
    });

    test('shows a gap as missing, not as zero', () => {
        render(<Chart points={points} />);

        touchChart(270);

        expect(screen.getByText('Tue · No data')).toBeOnTheScreen();
    });
});

test('a chart drops the axis labels that would overlap', () => {
    const points = ['10', '11', '12', '13', '14'].map((label) => ({ label }));

    expect(selectLabelIndexes(points, 15)).toEqual([0, 2, 4]);
});

test('a low chart leaves out value labels that would touch', () => {
    const layout = createChartLayout({
        width: 300,
        height: 100,
        pointCount: 14,
        domain: [0, 4],
        formatTick: String,
    });

    expect(layout.ticks).toEqual([0, 2, 4]);
});
