import pull from 'lodash/pull';
import remove from 'lodash/remove';

import { createMembership, createOrganisation } from '../factories';
import { createFieldProblem, findOrFail, ProblemError } from '../replies';

/** `name` is what the user typed into `field`. */
export function deleteOrganisation(state, { id, name }, field) {
    const organisation = findOrFail(state.organisations, id);
    if (name.trim().toLowerCase() !== organisation.name.toLowerCase()) {
        throw new ProblemError(createFieldProblem(field, "This isn't the organisation's name."));
    }
    pull(state.organisations, organisation);
    state.users.forEach((user) => remove(user.memberships, { org_id: id }));
}

export const ORGANISATION_ROUTES = {
    'POST /organisations': ({ state, user, body }) => {
        const organisation = createOrganisation(body);
        state.organisations.push(organisation);
        user.memberships.push(createMembership(organisation, 'admin'));
        return { status: 201, body: organisation };
    },

    'PUT /organisation': ({ state, organisationId, body }) => {
        const organisation = Object.assign(findOrFail(state.organisations, organisationId), body);
        state.users
            .flatMap((user) => user.memberships)
            .filter((membership) => membership.org_id === organisationId)
            .forEach((membership) => Object.assign(membership, { org_name: body.name }));
        return { status: 200, body: organisation };
    },

    'DELETE /organisation': ({ state, organisationId, body }) => {
        deleteOrganisation(state, { id: organisationId, name: body.name }, 'name');
        return { status: 204 };
    },
};
