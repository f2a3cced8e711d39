import { DateTime } from 'luxon';

// The demo is used at any hour, so schedules and auto-offs switch off only a few rooms, and every running unit
// starts within its limits. The hotel's spa and the library's study floor and stacks have no limits at all.

const WORKDAYS = [1, 2, 3, 4, 5];
const EVERY_DAY = [...WORKDAYS, 6, 7];

const POLICIES_BY_SITE_NAME = {
    'Harbour Hotel': [
        {
            name: 'Public areas',
            type: 'setpoint_limits',
            zones: ['Ground floor'],
            config: { min: 20, max: 26 },
        },
        {
            name: 'Guest rooms',
            type: 'setpoint_limits',
            zones: ['Guest floor 1', 'Guest floor 2', 'Guest floor 3'],
            config: { min: 19, max: 25 },
        },
        {
            name: 'Night setback',
            type: 'schedule',
            unitNames: ['Lobby', 'Reception', 'Restaurant', 'Bar'],
            config: {
                entries: [
                    { weekdays: EVERY_DAY, time: '06:00', action: { setpoint: 22 } },
                    { weekdays: EVERY_DAY, time: '23:30', action: { setpoint: 25 } },
                ],
            },
        },
        { name: 'Ballroom events', type: 'auto_off', unitNames: ['Ballroom'], config: { minutes: 240 } },
        {
            name: 'Winter heating',
            type: 'mode_lock',
            scope: 'site',
            enabled: false,
            config: { modes: ['heat'] },
        },
    ],
    'Central Library': [
        {
            name: 'Public floor',
            type: 'setpoint_limits',
            zones: ['Public floor'],
            config: { min: 20, max: 25 },
        },
        {
            name: 'Opening hours',
            type: 'schedule',
            unitNames: ['Entrance hall', 'Issue desk', 'Periodicals', 'Media lab'],
            config: {
                entries: [
                    {
                        weekdays: WORKDAYS,
                        time: '08:00',
                        action: { power: true, mode: 'cool', setpoint: 22.5 },
                    },
                    { weekdays: WORKDAYS, time: '20:00', action: { power: false } },
                    { weekdays: [6], time: '09:30', action: { power: true } },
                    { weekdays: [6], time: '16:00', action: { power: false } },
                ],
            },
        },
    ],
    'Riverside Offices': [
        {
            name: 'IT rooms',
            type: 'mode_lock',
            unitNames: ['Server room', 'Comms room'],
            config: { modes: ['cool'] },
        },
        {
            name: 'Offices',
            type: 'setpoint_limits',
            zones: ['Level 2', 'Level 3'],
            config: { min: 20, max: 26 },
        },
        {
            name: 'Meeting rooms',
            type: 'auto_off',
            unitNames: ['Meeting room 1', 'Meeting room 2', 'Meeting room 3', 'Meeting room 4'],
            config: { minutes: 120 },
        },
    ],
};

export async function seedPolicies({ clients, server, getSite }) {
    for (const [siteName, policies] of Object.entries(POLICIES_BY_SITE_NAME)) {
        const { id: siteId } = await getSite(siteName);
        const { units } = await clients.admin.get(`/sites/${siteId}`);
        for (const { unitNames = [], ...policy } of policies) {
            const unitIds = units.filter(({ name }) => unitNames.includes(name)).map(({ id }) => id);
            await clients.admin.post('/policies', { ...policy, site_id: siteId, unit_ids: unitIds });
        }
    }

    const library = await getSite('Central Library');
    const today = DateTime.fromJSDate(server.clock.getCurrentTime(), { zone: library.timezone });
    const stocktakingStart = today.plus({ weeks: 3 }).startOf('week');
    const exceptions = [
        { name: 'Stocktaking', start: stocktakingStart, end: stocktakingStart.plus({ days: 2 }) },
        {
            name: 'Winter closure',
            start: today.set({ month: 12, day: 24 }),
            end: today.endOf('year').plus({ days: 1 }),
        },
    ];
    for (const { name, start, end } of exceptions) {
        await clients.admin.post(`/sites/${library.id}/schedule-exceptions`, {
            name,
            start_date: start.toISODate(),
            end_date: end.toISODate(),
        });
    }
}
