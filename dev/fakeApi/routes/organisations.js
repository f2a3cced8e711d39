import { createMembership, createOrganisation } from '../factories';

export const ORGANISATION_ROUTES = {
    'POST /organisations': ({ state, user, body }) => {
        const organisation = createOrganisation(body);
        state.organisations.push(organisation);
        user.memberships.push(createMembership(organisation, 'admin'));
        return { status: 201, body: organisation };
    },
};
