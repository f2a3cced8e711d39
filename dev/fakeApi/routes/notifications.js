function getSettings({ state, user }) {
    return { email_min_severity: 'critical', push_available: true, ...state.notificationSettings[user.id] };
}

export const NOTIFICATION_ROUTES = {
    'GET /me/notifications': (context) => ({ status: 200, body: getSettings(context) }),

    'PUT /me/notifications': (context) => {
        context.state.notificationSettings[context.user.id] = { ...getSettings(context), ...context.body };
        return { status: 200, body: getSettings(context) };
    },

    'POST /me/notifications/test': ({ state, user }) => ({
        status: 202,
        body: { push: Boolean(state.pushRegistration?.min_severity), email: user.email_confirmed },
    }),

    'PUT /me/push-token': ({ state, body }) => {
        state.pushRegistration = body;
        return { status: 204 };
    },
};
