import { randomBytes } from 'node:crypto';
import { createEmptyDatabase, dropDatabase } from '../../dev/databases.js';
import { migrateDatabase } from '../../src/database/migrations.js';

/** Migrates one template, which each test file copies into a database of its own. */
export default async function createTemplateDatabase(project) {
    const templateName = `plenum_test_${randomBytes(6).toString('hex')}`;
    await migrateDatabase(await createEmptyDatabase(templateName));
    project.provide('templateName', templateName);
    return () => dropDatabase(templateName);
}
