import { Counter, Gauge, Histogram, Registry } from 'prom-client';

const DURATION_BUCKETS = [0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 1, 5, 30];

/** The metrics of one process. No label holds an id, so the number of series does not grow with the data. */
export function createMetrics() {
    const registry = new Registry();
    const createOptions = (name, help, labelNames = []) => ({
        name: `plenum_${name}`,
        help,
        labelNames,
        registers: [registry],
    });
    const createCounter = (...description) => new Counter(createOptions(...description));
    const createHistogram = (...description) =>
        new Histogram({ ...createOptions(...description), buckets: DURATION_BUCKETS });

    /** `listSamples` runs at each scrape, and returns pairs of labels and value. */
    function addGauge(name, help, labelNames, listSamples) {
        return new Gauge({
            ...createOptions(name, help, labelNames),
            collect() {
                listSamples().forEach(([labels, value]) => this.set(labels, value));
            },
        });
    }

    return {
        registry,
        addGauge,
        requestDuration: createHistogram('request_duration_seconds', 'Duration of HTTP requests.', [
            'method',
            'route',
            'status',
        ]),
        ingestDuration: createHistogram(
            'ingest_duration_seconds',
            'Time from queueing a gateway message to its commit.',
        ),
        ingestedReadings: createCounter('ingest_readings_total', 'Readings in committed reports.'),
        commandEvents: createCounter('commands_total', 'Commands sent, answered and expired.', ['event']),
        sweepDuration: createHistogram('sweep_duration_seconds', 'Duration of sweeps.', ['sweep']),
        sweepFailures: createCounter('sweep_failures_total', 'Sweeps that threw an error.', ['sweep']),
    };
}
