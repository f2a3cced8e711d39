const COMMAND_STATE_ORDER = { pending: 0, sent: 1, applied: 2, failed: 2, expired: 2 };

/** For each type of row that /live delivers, a number that is higher in the later of two copies. */
const ROW_VERSION_GETTERS = {
    units: (unit) => unit.revision,
    // Going offline leaves `last_seen` unchanged, so the offline copy is the later one.
    gateways: (gateway) => (Date.parse(gateway.last_seen) || 0) + (gateway.online ? 0 : 0.5),
    parameters: (parameter) => parameter.revision,
    commands: (command) => COMMAND_STATE_ORDER[command.state],
};

/** For each route whose response contains such rows, those rows by type. */
const ROW_EXTRACTORS = {
    '/sites/{siteId}': ({ units, gateways }) => ({ units, gateways }),
    '/units': ({ items }) => ({ units: items }),
    '/units/{unitId}': ({ site, ...unit }) => ({ units: [unit] }),
    '/units/{unitId}/parameters': ({ items }) => ({ parameters: items }),
    '/gateways/{gatewayId}': ({ site, units, ...gateway }) => ({ units, gateways: [gateway] }),
    '/commands/{commandId}': (command) => ({ commands: [command] }),
    '/command-groups/{groupId}': ({ results }) => ({
        commands: results.map((result) => result.command).filter(Boolean),
    }),
};

export function isRowType(type) {
    return type in ROW_VERSION_GETTERS;
}

export function extractRows({ path, data }) {
    return ROW_EXTRACTORS[path]?.(data) ?? {};
}

export function extractRowIds(entry) {
    return Object.values(extractRows(entry)).flatMap((rows) => rows.map((row) => row.id));
}

/** Returns `rowsById` with `rowsByType` added. A row never replaces a later copy of itself. */
export function mergeRows(rowsById, rowsByType) {
    const mergedRows = { ...rowsById };
    for (const [type, rows] of Object.entries(rowsByType)) {
        const getVersion = ROW_VERSION_GETTERS[type];
        for (const row of rows) {
            if (!mergedRows[row.id] || getVersion(row) >= getVersion(mergedRows[row.id])) {
                mergedRows[row.id] = row;
            }
        }
    }
    return mergedRows;
}
