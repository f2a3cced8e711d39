import { mapValues } from 'lodash-es';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import sql from 'sql-template-tag';
import { hashToken } from '../secrets.js';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time.js';
import { Problem } from './problems.js';

// No limit is keyed by e-mail address alone, so a third party's failures cannot lock a user out.
const RATE_LIMITS = {
    signUpPerIp: { attemptCount: 100, windowMs: HOUR_MS },
    signInPerIp: { attemptCount: 100, windowMs: 15 * MINUTE_MS },
    signInPerIpAndEmail: { attemptCount: 10, windowMs: 15 * MINUTE_MS },
    testNotificationPerUser: { attemptCount: 10, windowMs: HOUR_MS },
    passwordChangePerSession: { attemptCount: 10, windowMs: 15 * MINUTE_MS },
    resetMailPerIp: { attemptCount: 50, windowMs: HOUR_MS },
    resetMailPerIpAndEmail: { attemptCount: 5, windowMs: HOUR_MS },
    confirmationMailPerUser: { attemptCount: 5, windowMs: HOUR_MS },
    codePerIp: { attemptCount: 50, windowMs: 15 * MINUTE_MS },
    invitePerUser: { attemptCount: 100, windowMs: HOUR_MS },
    invitePerOrganisationAndEmail: { attemptCount: 5, windowMs: HOUR_MS },
    claimPerUser: { attemptCount: 5, windowMs: HOUR_MS },
    claimPerSerialAndBoot: { attemptCount: 25, windowMs: HOUR_MS },
};

export function createRateLimiters(database) {
    return mapValues(
        RATE_LIMITS,
        ({ attemptCount, windowMs }, name) =>
            new RateLimiterPostgres({
                storeClient: database.pool,
                storeType: 'pool',
                tableName: 'rate_limits',
                tableCreated: true,
                clearExpiredByTimeout: false,
                keyPrefix: name,
                points: attemptCount,
                duration: windowMs / SECOND_MS,
            }),
    );
}

/**
 * Counts one attempt against each limit, or throws rate_limited. Keys are stored hashed, since they can hold
 * e-mail and IP addresses.
 * @param {Record<keyof RATE_LIMITS, string>} keysByLimit
 */
export async function consumeAttempt({ rateLimiters }, keysByLimit) {
    for (const [limitName, key] of Object.entries(keysByLimit)) {
        try {
            await rateLimiters[limitName].consume(hashToken(key));
        } catch (error) {
            throw error instanceof RateLimiterRes ? createRateLimitProblem(error.msBeforeNext) : error;
        }
    }
}

/** Runs `check`, and counts it only if it resolves to false. Counting first keeps parallel guesses within the limit. */
export async function limitFailedAttempts(runtime, keysByLimit, check) {
    await consumeAttempt(runtime, keysByLimit);
    const isSuccessful = await check();
    if (isSuccessful) {
        for (const [limitName, key] of Object.entries(keysByLimit)) {
            await runtime.rateLimiters[limitName].reward(hashToken(key));
        }
    }
    return isSuccessful;
}

export async function deleteExpiredRateLimits({ database }) {
    // The library keeps its windows on the system clock.
    await database.query(sql`DELETE FROM rate_limits WHERE expire < ${Date.now()}`);
}

function createRateLimitProblem(remainingMs) {
    return new Problem('rate_limited', {
        title: `Too many attempts. Try again in ${Math.ceil(remainingMs / MINUTE_MS)} min.`,
        retry_after: Math.ceil(remainingMs / SECOND_MS),
    });
}
