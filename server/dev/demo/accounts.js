import sql from 'sql-template-tag';

export const PASSWORD = 'plenum-demo-password';
export const ROLES = ['admin', 'manager', 'technician', 'viewer'];

export function getCredentials(role) {
    return { email: `${role}@example.com`, password: PASSWORD };
}

async function createAccount({ server, clients }, role) {
    await clients[role].signUp();
    await server.database.query(sql`
        UPDATE users SET email_confirmed = true WHERE email = ${getCredentials(role).email}`);
}

/** Creates the organisation North Campus and its admin. */
export async function seedOrganisation(demo) {
    await createAccount(demo, 'admin');
    await demo.clients.admin.post('/organisations', { name: 'North Campus' });
}

/** Gives each other role one member with access to every site. Inserting the rows avoids mailing invites. */
export async function seedMembers({ server, clients }) {
    for (const role of ROLES.filter((candidate) => candidate !== 'admin')) {
        await createAccount({ server, clients }, role);
        await server.database.query(sql`
            INSERT INTO members (org_id, user_id, email, role, site_ids, status, created_at)
            SELECT organisations.id, users.id, email, ${role}, ARRAY(SELECT id FROM sites), 'active',
                ${server.clock.getCurrentTime()}
            FROM organisations, users
            WHERE email = ${getCredentials(role).email}`);
    }
}
