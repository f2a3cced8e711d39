import sql from 'sql-template-tag';

/** Returns the SQL condition on `members` for those who may hear of a site's alerts. It mirrors `canAccessSite`. */
export function matchRecipients(orgIdColumn, siteIdColumn) {
    return sql`members.org_id = ${orgIdColumn} AND members.status = 'active'
        AND (members.role = 'admin' OR ${siteIdColumn} = ANY(members.site_ids))`;
}

/** Resolves to the session's push token with its user, or undefined. */
export function findPushRecipient(database, sessionId) {
    return database.queryOne(sql`
        SELECT user_id, token, platform, min_severity
        FROM push_tokens JOIN sessions ON sessions.id = session_id
        WHERE session_id = ${sessionId}`);
}

/** Resolves to undefined unless the user's address is confirmed. */
export function findMailRecipient(database, userId) {
    return database.queryOne(sql`
        SELECT id AS user_id, email, email_min_severity AS min_severity
        FROM users WHERE id = ${userId} AND email_confirmed`);
}
