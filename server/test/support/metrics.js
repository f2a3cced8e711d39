/** Returns the value of one series, written as in Prometheus's text format, or undefined. */
export function findSample(metricsText, series) {
    const line = metricsText.split('\n').find((candidate) => candidate.startsWith(`${series} `));
    return line && Number(line.slice(series.length));
}
