import { randomBytes } from 'node:crypto';
import { inject } from 'vitest';
import { createEmptyDatabase, dropDatabase } from '../../dev/databases.js';

/** Resolves to a migrated database's URL and the function that drops it. */
export async function createTestDatabase() {
    const templateName = inject('templateName');
    const databaseName = `${templateName}_${randomBytes(4).toString('hex')}`;
    const databaseUrl = await createEmptyDatabase(databaseName, templateName);
    return { databaseUrl, drop: () => dropDatabase(databaseName) };
}
