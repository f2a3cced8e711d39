import { describeDueTime, describeWeekdays } from '../features/policies/policyDescriptions';
import { layOutWeek, parseTimeOfDay } from '../features/policies/scheduleEntries';

test.each([
    ['7', '07:00'],
    ['730', '07:30'],
    [' 07:30 ', '07:30'],
    ['19,30', '19:30'],
    ['1900', '19:00'],
    ['7:30 PM', '19:30'],
    ['12am', '00:00'],
    ['24:00', null],
    ['7:60', null],
    ['7.5', null],
    ['', null],
])('reads the time %j as %j', (text, expectedTime) => {
    expect(parseTimeOfDay(text)).toBe(expectedTime);
});

test('carries a Sunday night switch-on into Monday', () => {
    const [monday] = layOutWeek([
        { weekdays: [7], time: '22:00', action: { power: true } },
        { weekdays: [1], time: '06:00', action: { power: false } },
    ]);

    expect(monday.onPeriods).toEqual([{ start: 0, end: 360 }]);
});

test.each([
    [[1, 2, 3, 4, 5, 6, 7], 'Every day'],
    [[1, 2, 3, 4, 5], 'Mon–Fri'],
    [[6, 7], 'Sat, Sun'],
    [[1, 3, 5], 'Mon, Wed, Fri'],
])('describes the weekdays %j as %s', (weekdays, expectedText) => {
    expect(describeWeekdays(weekdays)).toBe(expectedText);
});

test.each([
    ['2026-03-02T14:00:00Z', 'today at 23:00'],
    ['2026-03-02T22:00:00Z', 'tomorrow at 07:00'],
    ['2026-03-07T22:00:00Z', 'Sun at 07:00'],
    ['2026-03-08T22:00:00Z', '9 Mar at 07:00'],
])('describes %s in Tokyo as %s', (instant, expectedText) => {
    expect(describeDueTime(instant, 'Asia/Tokyo', Date.parse('2026-03-02T09:00:00Z'))).toBe(expectedText);
});
