const ILLEGAL_ADDRESS_EXCEPTION = 2;

/** Merges adjacent registers into requests. Gaps are never read, because devices refuse reserved addresses. */
export function planReads(fields, maxReadCount) {
    const sortedFields = fields.toSorted(
        (first, second) => first.table.localeCompare(second.table) || first.address - second.address,
    );
    const spans = [];
    for (const field of sortedFields) {
        const span = spans.at(-1);
        const isAdjacent = span?.table === field.table && field.address <= span.address + span.count;
        const mergedCount = isAdjacent && Math.max(span.count, field.address + field.words - span.address);
        if (isAdjacent && mergedCount <= maxReadCount) {
            span.count = mergedCount;
            span.fields.push(field);
        } else {
            spans.push({ table: field.table, address: field.address, count: field.words, fields: [field] });
        }
    }
    return spans;
}

async function readSpan(client, unit, span) {
    const words = await client.readWords(unit.slaveId, span);
    return span.fields.map((field) => {
        const index = field.address - span.address;
        return [field, words.slice(index, index + field.words)];
    });
}

/** Models of one family lack some registers, and refuse a whole request that includes one. */
async function readOptionalSpan(client, unit, span) {
    try {
        return await readSpan(client, unit, span);
    } catch (error) {
        if (error.exceptionCode !== ILLEGAL_ADDRESS_EXCEPTION) {
            throw error;
        }
        const singleSpans = planReads(span.fields, 1);
        return singleSpans.length > 1 ? readSpans(client, unit, singleSpans, readOptionalSpan) : [];
    }
}

async function readSpans(client, unit, spans, readEntries) {
    const entries = [];
    for (const span of spans) {
        entries.push(...(await readEntries(client, unit, span)));
    }
    return entries;
}

/** Returns the words by field. */
export async function readFields(client, unit, fields) {
    return new Map(await readSpans(client, unit, planReads(fields, unit.profile.max_read_count), readSpan));
}

/** Returns the words by field, without the fields whose registers the device lacks. */
export async function readOptionalFields(client, unit, fields) {
    return new Map(
        await readSpans(client, unit, planReads(fields, unit.profile.max_read_count), readOptionalSpan),
    );
}
