/** By the code that `line` prints. `setpointStep` is the resolution in °C to which the interface rounds. */
export const BRANDS = new Map([
    ['DK', { name: 'Daikin', setpointStep: 0.1 }],
    ['ME', { name: 'Mitsubishi Electric', setpointStep: 0.1 }],
    ['SM', { name: 'Samsung', setpointStep: 0.1 }],
    ['FJ', { name: 'Fujitsu', setpointStep: 0.3 }],
    ['SA', { name: 'Sanyo', setpointStep: 0.5 }],
    ['TO', { name: 'Toshiba', setpointStep: 0.5 }],
    ['PN', { name: 'Panasonic', setpointStep: 0.5 }],
    ['MH', { name: 'Mitsubishi Heavy Industries', setpointStep: 0.5 }],
    ['LG', { name: 'LG', setpointStep: 0.5 }],
    ['HT', { name: 'Hitachi', setpointStep: 1 }],
    ['GR', { name: 'Gree', setpointStep: 1 }],
    ['MD', { name: 'Midea', setpointStep: 1 }],
    ['CG', { name: 'Chigo', setpointStep: 1 }],
    ['KT', { name: 'Kentatsu', setpointStep: 1 }],
    ['TR', { name: 'Trane', setpointStep: 1 }],
    ['BS', { name: 'Blue Star', setpointStep: 1 }],
]);
