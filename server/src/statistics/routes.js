import { Router } from 'express';
import { createSinglePage } from '../database/pagination.js';
import { sendCsv } from '../http/csv.js';
import { limitExports } from '../http/exportLimits.js';
import { getAccessibleUnit } from '../units/unitQueries.js';
import { getUsage, listUnitHistory, listUsageSamples } from './usage.js';
import { createUsageTable } from './usageCsv.js';
import { resolveUsageFilter } from './usageFilter.js';

export function createStatisticsRouter() {
    const router = Router();

    router.get('/usage', async ({ context, query }, response) => {
        const filter = await resolveUsageFilter(context, query);
        response.json(await getUsage(context, filter, query.interval));
    });

    router.get('/usage.csv', limitExports, async ({ context, query }, response) => {
        const filter = await resolveUsageFilter(context, query);
        const { periods } = await getUsage(context, filter, query.interval);
        await sendCsv(response, {
            fileName: `usage-${filter.from}-${filter.to}.csv`,
            ...createUsageTable(filter, periods, query.temperature_unit),
        });
    });

    router.get('/usage/samples', async ({ context, query }, response) => {
        const filter = await resolveUsageFilter(context, query);
        response.json(createSinglePage(await listUsageSamples(context, filter)));
    });

    router.get('/units/:unitId/history', async ({ context, params }, response) => {
        const unit = await getAccessibleUnit(context, params.unitId);
        response.json(createSinglePage(await listUnitHistory(context, unit.id)));
    });

    return router;
}
