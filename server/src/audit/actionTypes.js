/** The values of the `action_type` filter, in the order in which the app offers them. */
export const ACTION_TYPE_LABELS = {
    control: 'Unit control',
    automation: 'Automation',
    external: 'Changes at the unit',
    parameter: 'Service parameters',
    policy: 'Policies',
    alert: 'Alerts',
    equipment: 'Sites and equipment',
    member: 'Users and organisation',
};

const ACTION_TYPES_BY_NOUN = {
    command: 'control',
    schedule: 'automation',
    policy: 'policy',
    schedule_exception: 'policy',
    alert: 'alert',
    threshold: 'alert',
    site: 'equipment',
    gateway: 'equipment',
    unit: 'equipment',
    member: 'member',
    organisation: 'member',
};

export function getActionType({ action, actor_type }) {
    const [noun, verb] = action.split('.');
    if (actor_type === 'external') {
        return 'external';
    }
    if (noun === 'command' && actor_type === 'system') {
        return 'automation';
    }
    return verb === 'parameter' ? 'parameter' : (ACTION_TYPES_BY_NOUN[noun] ?? 'other');
}
