/**
 * The wording of every audit action. `title` is used when the action succeeded, and "Tried to" with `attempt` when
 * it did not. `subjectField` is the field of `after` or `before` that names what the action concerns.
 */
export const ACTION_WORDINGS = {
    'command.power': { title: 'Power switched', attempt: 'switch the power' },
    'command.mode': { title: 'Mode changed', attempt: 'change the mode' },
    'command.setpoint': { title: 'Setpoint changed', attempt: 'change the setpoint' },
    'command.fan': { title: 'Fan speed changed', attempt: 'change the fan speed' },
    'command.parameter': { title: 'Parameter changed', attempt: 'change a parameter', subjectField: 'label' },

    'unit.external_change': { title: 'Settings changed' },
    'unit.update': { title: 'Unit edited', attempt: 'edit a unit' },
    'unit.maintenance_start': { title: 'Maintenance started', attempt: 'start maintenance' },
    'unit.maintenance_end': { title: 'Maintenance ended', attempt: 'end maintenance' },
    'unit.decommission': { title: 'Unit retired', attempt: 'retire a unit' },

    'policy.create': { title: 'Policy added', attempt: 'add a policy', subjectField: 'name' },
    'policy.update': { title: 'Policy edited', attempt: 'edit a policy', subjectField: 'name' },
    'policy.delete': { title: 'Policy deleted', attempt: 'delete a policy', subjectField: 'name' },
    'schedule.skip': { title: 'Schedule entry skipped' },
    'schedule_exception.create': { title: 'Holiday added', attempt: 'add a holiday', subjectField: 'name' },
    'schedule_exception.delete': {
        title: 'Holiday deleted',
        attempt: 'delete a holiday',
        subjectField: 'name',
    },

    'threshold.create': { title: 'Threshold added', attempt: 'add a threshold', subjectField: 'name' },
    'threshold.update': { title: 'Threshold edited', attempt: 'edit a threshold', subjectField: 'name' },
    'threshold.delete': { title: 'Threshold deleted', attempt: 'delete a threshold', subjectField: 'name' },
    'alert.acknowledge': {
        title: 'Alert acknowledged',
        attempt: 'acknowledge an alert',
        subjectField: 'title',
    },

    'site.create': { title: 'Site added', attempt: 'add a site' },
    'site.update': { title: 'Site edited', attempt: 'edit a site' },
    'site.delete': { title: 'Site deleted', attempt: 'delete a site' },

    'gateway.claim': { title: 'Gateway claimed', attempt: 'claim a gateway', subjectField: 'name' },
    'gateway.update': { title: 'Gateway renamed', attempt: 'rename a gateway', subjectField: 'name' },
    'gateway.move': { title: 'Gateway moved', attempt: 'move a gateway', subjectField: 'name' },
    'gateway.replace': { title: 'Gateway replaced', attempt: 'replace a gateway', subjectField: 'name' },
    'gateway.unclaim': { title: 'Gateway released', attempt: 'release a gateway', subjectField: 'name' },
    'gateway.rotate_secret': { title: 'Gateway secret renewed', subjectField: 'name' },

    'member.invite': { title: 'User invited', attempt: 'invite a user' },
    'member.resend_invite': { title: 'Invite resent', attempt: 'resend an invite' },
    'member.revoke_invite': { title: 'Invite revoked', attempt: 'revoke an invite' },
    'member.join': { title: 'Invite accepted' },
    'member.update': { title: 'Access changed', attempt: 'change a user’s access' },
    'member.remove': { title: 'User removed', attempt: 'remove a user' },
    'member.leave': { title: 'Left the organisation' },
    'member.delete_account': { title: 'Account deleted' },

    'organisation.create': { title: 'Organisation created' },
    'organisation.update': { title: 'Organisation renamed', attempt: 'rename the organisation' },
    'organisation.delete': { title: 'Organisation deleted', attempt: 'delete the organisation' },
};
