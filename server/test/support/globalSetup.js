import { createEmptyDatabase, dropDatabase, generateTestDatabaseName } from '../../dev/databases.js';
import { migrateDatabase } from '../../src/database/migrations.js';

/** Migrates one template, which each test file copies into a database of its own. */
export default async function createTemplateDatabase(project) {
    const templateName = generateTestDatabaseName();
    await migrateDatabase(await createEmptyDatabase(templateName));
    project.provide('templateName', templateName);
    return () => dropDatabase(templateName);
}
