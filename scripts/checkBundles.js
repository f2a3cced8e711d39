// Exports the production iOS and Android bundles to dist/, and checks their size and their source files.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { REPOSITORY_DIRECTORY, runExpoExport } from './expoCli.js';

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 6_000_000;
const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dist');
const ENTRY_SOURCE = 'index.js';
const FORBIDDEN_SOURCE_PATTERN = /^(dev|test|e2e|scripts|server|node_modules\/react-native-web)\//;

// React Native ships no Hermes compiler for Linux on Arm.
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

function readJson(file) {
    return JSON.parse(readFileSync(file, 'utf8'));
}

/** Relative to the repository's root. */
function listSources(bundleFile) {
    return readJson(`${bundleFile}.map`).sources.map((source) =>
        source.replace(REPOSITORY_DIRECTORY, '').replace(/^\//, ''),
    );
}

function listViolations({ byteCount, sources }) {
    const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
    return [
        byteCount >= MAX_BUNDLE_BYTES && `has ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTES}`,
        // Guards the next check against a change in the format of the source paths.
        !sources.includes(ENTRY_SOURCE) && `does not list ${ENTRY_SOURCE} in its source map`,
        ...forbiddenSources.map((source) => `contains ${source}`),
    ].filter(Boolean);
}

await runExpoExport(
    [
        ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
        ...['--output-dir', OUTPUT_DIRECTORY, '--source-maps'],
        ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
    ],
    { env: { EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? 'https://plenum.example.com' } },
);

const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
for (const platform of PLATFORMS) {
    const bundleFile = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
    const bundle = { byteCount: statSync(bundleFile).size, sources: listSources(bundleFile) };
    const megabytes = (bundle.byteCount / 1e6).toFixed(2);
    console.log(
        `${platform}: ${megabytes} MB (${path.extname(bundleFile)}), ${bundle.sources.length} modules`,
    );

    for (const violation of listViolations(bundle)) {
        console.error(`The ${platform} bundle ${violation}.`);
        process.exitCode = 1;
    }
}
