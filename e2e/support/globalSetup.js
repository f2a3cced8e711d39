import { createEmptyDatabase, dropDatabase, generateTestDatabaseName } from '../../server/dev/databases.js';
import { seedDemo } from '../../server/dev/demo/seedDemo.js';
import { migrateDatabase } from '../../server/src/database/migrations.js';
import { withBackend } from './backend.js';
import { exportPreview } from './preview.js';

/** Exports the app, and prepares the template database that each test copies. */
export default async function prepareRun(config) {
    const templateName = generateTestDatabaseName();
    const dropTemplate = () => dropDatabase(templateName);
    const databaseUrl = await createEmptyDatabase(templateName);
    try {
        await exportPreview();
        await migrateDatabase(databaseUrl);
        if (config.metadata.hasDemoData) {
            await withBackend(databaseUrl, seedDemo);
        }
    } catch (error) {
        await dropTemplate();
        throw error;
    }
    process.env.TEMPLATE_DATABASE_NAME = templateName;
    return dropTemplate;
}
