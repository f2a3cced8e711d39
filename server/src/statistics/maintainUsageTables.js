import { maintainPartitions } from '../database/partitions.js';
import { deleteExpiredGaps } from './gaps.js';
import { HISTORY_TABLE, SAMPLE_TABLE } from './usageTables.js';

export async function maintainUsageTables(runtime) {
    await deleteExpiredGaps(runtime);
    await maintainPartitions(runtime, HISTORY_TABLE);
    await maintainPartitions(runtime, SAMPLE_TABLE);
}
