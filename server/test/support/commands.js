export function postCommand(member, unit, kind, value) {
    return member.post(`/units/${unit.id}/commands`, { kind, value });
}

export async function getCommand(member, command) {
    const response = await member.get(`/commands/${command.id}`).expect(200);
    return response.body;
}

export function postCommandGroup(member, units, kind, value) {
    return member.post(`/sites/${units[0].site_id}/command-groups`, {
        unit_ids: units.map((unit) => unit.id),
        kind,
        value,
    });
}

export async function createCommandGroup(member, units, kind, value) {
    const response = await postCommandGroup(member, units, kind, value).expect(201);
    return response.body;
}

/** Resolves to the group's current commands, in the order of its units. */
export async function listGroupCommands(member, group) {
    const response = await member.get(`/command-groups/${group.id}`).expect(200);
    return response.body.results.map((result) => result.command);
}
