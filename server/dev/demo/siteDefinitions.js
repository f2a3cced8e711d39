import { range } from 'lodash-es';

// A zone's units cycle through one of these lists. The lengths differ, so that zones do not look alike.
const GUEST_ROOM_STATES = [
    { setpoint: 22, roomTemperature: 23.1 },
    { setpoint: 21.5, roomTemperature: 22.4, fan: 'low' },
    { power: false, setpoint: 23, roomTemperature: 25.2 },
    { setpoint: 23, roomTemperature: 23.3, mode: 'auto' },
    { setpoint: 20.5, roomTemperature: 21.8, fan: 'high' },
    { setpoint: 24, roomTemperature: 24.2, fan: 'med' },
    { power: false, setpoint: 22, roomTemperature: 24.7 },
];
const PUBLIC_AREA_STATES = [
    { setpoint: 22, roomTemperature: 23.4 },
    { setpoint: 22.5, roomTemperature: 22.9, fan: 'med' },
    { setpoint: 23, roomTemperature: 23.6, fan: 'low' },
];
const OFFICE_STATES = [
    { setpoint: 23, roomTemperature: 23.8 },
    { setpoint: 22.5, roomTemperature: 23.1, mode: 'auto' },
    { setpoint: 24, roomTemperature: 24.3, fan: 'low' },
    { power: false, setpoint: 23, roomTemperature: 25.6 },
    { setpoint: 22, roomTemperature: 22.7, fan: 'med' },
];

const HEATED = { power: true, mode: 'heat', heatGain: -8 };
const SERVER_ROOM = { power: true, mode: 'cool', setpoint: 20, roomTemperature: 20.6, heatGain: 6 };

/** Each of `units` is a name, or an object with the `name` and what differs from the zone's `states`. */
function createZone(zone, states, units) {
    return units.map((unit, index) => ({
        zone,
        ...states[index % states.length],
        ...(typeof unit === 'string' ? { name: unit } : unit),
    }));
}

function createNames(prefix, firstNumber, count) {
    return range(firstNumber, firstNumber + count).map((number) => `${prefix} ${number}`);
}

/** Gives each zone one outdoor system: L1.100 onwards, then L1.200 onwards. */
function assignAddresses(zones) {
    return zones.flatMap((units, zoneIndex) =>
        units.map((unit, index) => ({ address: `L1.${(zoneIndex + 1) * 100 + index}`, ...unit })),
    );
}

const HOTEL_MAIN_BUILDING = assignAddresses([
    createZone('Ground floor', PUBLIC_AREA_STATES, [
        'Lobby',
        'Reception',
        'Restaurant',
        'Bar',
        { name: 'Kitchen', setpoint: 21, roomTemperature: 24.8, fan: 'high', heatGain: 6, filterDirty: true },
        { name: 'Ballroom', power: false },
    ]),
    createZone('Guest floor 1', GUEST_ROOM_STATES, createNames('Room', 101, 14)),
    createZone('Guest floor 2', GUEST_ROOM_STATES.slice(1), createNames('Room', 201, 14)),
    createZone('Guest floor 3', GUEST_ROOM_STATES.slice(0, 5), [
        ...createNames('Room', 301, 11),
        { name: 'Room 312', errorCode: 'U4', capacity: 0, roomTemperature: 26.9 },
        'Harbour Suite',
    ]),
]);

const HOTEL_SPA_WING = assignAddresses([
    createZone('Spa', PUBLIC_AREA_STATES, [
        'Spa lounge',
        { name: 'Pool hall', mode: 'dry', setpoint: 27, roomTemperature: 27.8, heatGain: 3 },
        { name: 'Gym', setpoint: 20, roomTemperature: 25.4, fan: 'high', capacity: 0.1, heatGain: 4 },
        { name: 'Yoga studio', mode: 'fan' },
        { name: 'Treatment 1', ...HEATED, setpoint: 25, roomTemperature: 24.4 },
        { name: 'Treatment 2', ...HEATED, setpoint: 25, roomTemperature: 24.9 },
        { name: 'Changing rooms', ...HEATED, setpoint: 24, roomTemperature: 23.5 },
    ]),
]);

const LIBRARY = assignAddresses([
    createZone('Public floor', PUBLIC_AREA_STATES, [
        'Entrance hall',
        'Issue desk',
        'Reading room',
        "Children's room",
        'Periodicals',
        'Media lab',
        { name: 'Café', filterDirty: true },
        { name: 'Lecture hall', power: false },
    ]),
    createZone('Study floor', OFFICE_STATES, [...createNames('Study room', 1, 10), 'Map room', 'Staff room']),
    createZone('Stacks', PUBLIC_AREA_STATES, [
        { name: 'Archive', mode: 'dry', setpoint: 19, roomTemperature: 19.6, heatGain: -4 },
        { name: 'Rare books', mode: 'dry', setpoint: 18, roomTemperature: 18.5, heatGain: -5 },
        { name: 'Bindery', ...HEATED, setpoint: 21, roomTemperature: 20.3 },
        { name: 'Book store', mode: 'fan' },
    ]),
]);

const OFFICES = assignAddresses([
    createZone('Level 1', OFFICE_STATES, [
        'Front desk',
        'Canteen',
        'Post room',
        ...createNames('Meeting room', 1, 6),
        { name: 'Server room', ...SERVER_ROOM },
    ]),
    createZone('Level 2', OFFICE_STATES, [...createNames('Office', 201, 14), 'Open plan east']),
    createZone('Level 3', OFFICE_STATES.slice(1), [
        ...createNames('Office', 301, 14),
        'Open plan west',
        'Boardroom',
        { name: 'Comms room', ...SERVER_ROOM },
    ]),
]);

/** Unit names are unique across the sites, so that a name identifies a unit. */
export const SITES = [
    {
        name: 'Harbour Hotel',
        timezone: 'Europe/Lisbon',
        notes: 'Plant room on the roof, by the service lift. Reception holds the key.',
        gateways: [
            { name: 'Main building', units: HOTEL_MAIN_BUILDING },
            { name: 'Spa wing', driver: 'modbus', units: HOTEL_SPA_WING },
        ],
    },
    {
        name: 'Central Library',
        timezone: 'Europe/Berlin',
        notes: 'The archive must stay below 20 °C.',
        gateways: [{ name: 'Basement plant room', brandCode: 'ME', units: LIBRARY }],
    },
    {
        name: 'Riverside Offices',
        timezone: 'Europe/London',
        gateways: [{ name: 'Roof plant room', brandCode: 'LG', units: OFFICES }],
    },
];

export const UNCLAIMED_EQUIPMENT = {
    units: assignAddresses([
        createZone(null, OFFICE_STATES, ['Workshop', 'Showroom', 'Sales office', 'Store room']),
    ]),
};
