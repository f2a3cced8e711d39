import pick from 'lodash/pick';
import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from './persistence';

function findMembership(profile, organisationId) {
    return profile?.memberships.find((membership) => membership.org_id === organisationId);
}

/** @returns {import('../services/api/schema').components['schemas']['Membership'] | undefined} */
export function selectMembership(session) {
    return findMembership(session.profile, session.organisationId);
}

export function selectIsSignedIn(session) {
    return session.profile !== null;
}

export function createSessionStore(storage) {
    const initializeState = (set) => ({
        /** The body of GET /me, or null when signed out. */
        profile: null,
        profileUpdatedAt: null,
        organisationId: null,
        /** Why the last session ended: 'expired', 'signed_out', or null if none has since launch. */
        endReason: null,
        /** The organisation whose membership was the user's last and has ended since launch, or null. */
        formerOrganisationName: null,
        /** The route to open after the next sign-in. */
        intendedRoute: null,

        /** Keeps the selected organisation if `profile` still has it, and selects the first one otherwise. */
        setProfile: (profile) =>
            set((session) => {
                const membership = findMembership(profile, session.organisationId) ?? profile.memberships[0];
                const previousName = selectMembership(session)?.org_name ?? session.formerOrganisationName;
                return {
                    profile,
                    organisationId: membership?.org_id ?? null,
                    formerOrganisationName: membership ? null : previousName,
                    endReason: null,
                };
            }),

        selectOrganisation: (organisationId) => set({ organisationId }),

        /** The screen from which the user signed out is not kept. */
        keepIntendedRoute: (intendedRoute) =>
            set(({ endReason }) =>
                endReason === 'signed_out' ? { endReason: null, intendedRoute: null } : { intendedRoute },
            ),

        clearIntendedRoute: () => set({ intendedRoute: null }),

        // `organisationId` outlives an expiry, because the intended route belongs to that organisation.
        clearProfile: (endReason) =>
            set({
                profile: null,
                formerOrganisationName: null,
                endReason,
                ...(endReason !== 'expired' && { organisationId: null }),
            }),
    });

    return createStore(
        persist(initializeState, {
            ...createPersistOptions('plenum.session', storage),
            partialize: (session) => pick(session, 'profile', 'profileUpdatedAt', 'organisationId'),
        }),
    );
}
