import { addDuration, BUCKET_MS, EMPTY_TOTALS } from '../../server/src/statistics/buckets.js';
import { storeBuckets } from '../../server/src/statistics/storeBuckets.js';
import { DAY_MS, HOUR_MS } from '../../server/src/time.js';
import { expect, test } from '../support/fixtures.js';
import { getControl, getText, pressButton } from '../support/userActions.js';

const BUCKET_OFFSET_MINUTES = [0, 15, 30, 45];

/** Stores consecutive hours with these on_minutes, from 08:00 UTC of the day before. */
function storeHours({ database, clock }, unit, onMinutesByHour) {
    const currentTime = clock.getCurrentTime();
    const firstHour = new Date(currentTime - DAY_MS).setUTCHours(8, 0, 0, 0);
    const buckets = onMinutesByHour.flatMap((onMinutes, hourIndex) =>
        BUCKET_OFFSET_MINUTES.map((minute, bucketIndex) => ({
            unit_id: unit.id,
            site_id: unit.site_id,
            bucket_start: firstHour + hourIndex * HOUR_MS + bucketIndex * BUCKET_MS,
            ...addDuration(
                EMPTY_TOTALS,
                { power: minute < onMinutes, setpoint: 24, room_temp: 25 },
                BUCKET_MS,
            ),
        })),
    );
    return database.runTransaction((transaction) => storeBuckets(transaction, buckets, currentTime));
}

test('acceptance check 12: three hours of 60 minutes and two of 30 show as 4.0 h', async ({
    page,
    backend,
    unit,
    signIn,
}) => {
    await storeHours(backend.server, unit, [60, 60, 60, 30, 30]);
    await signIn('viewer', `/units/${unit.id}`);

    await pressButton(page, 'Statistics');

    await expect(getControl(page, 'Day', 'radio')).toBeChecked();
    await expect(getText(page, '4.0 h')).toBeVisible();
    await expect(getControl(page, /Highest: \w+ \d+ \w+, 4\.0 h/, 'img')).toBeVisible();
});
