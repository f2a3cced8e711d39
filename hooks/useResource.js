import { useCacheEntry } from './useCacheEntry';

/**
 * @typedef {object} ResourceOptions
 * @property {{ path?: object, query?: object }} [params]
 * @property {import('../services/api/schema').components['schemas']['LiveTopic'][]} [topics] Reload the resource.
 * @property {string} [siteId] Subscribes to this site's live rows, and ignores the topics of other sites.
 * @property {boolean} [isPolled] False for a resource that should load only on focus, a write or a reconnection.
 * @property {boolean} [enabled] False suspends loading.
 */

/**
 * @typedef {object} Resource
 * @property {*} data The last response body, possibly from an earlier launch. Undefined until there is one.
 * @property {number | undefined} updatedAt When `data` arrived, in epoch milliseconds.
 * @property {?import('../services/api/ApiError').ApiError} error The last load's error.
 * @property {boolean} isLoading There is nothing to show yet.
 * @property {boolean} isRefreshing
 * @property {() => Promise<void>} refresh For pull to refresh and retry.
 */

/**
 * Loads GET `path` into the cache, and keeps it current while the screen is focused.
 *
 * @param {keyof import('../services/api/schema').paths} path
 * @param {ResourceOptions} [options]
 * @returns {Resource}
 */
export function useResource(path, options = {}) {
    return useCacheEntry(path, (sendRequest) => sendRequest(), options).resource;
}
