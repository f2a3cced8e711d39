import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { subscribeToForeground, subscribeToNetwork } from './deviceState';
import { fileExporter } from './fileExporter';
import { secureStorage } from './secureStorage';

/**
 * Everything that the app needs from its environment. Each entry point builds one such object.
 *
 * @typedef {object} Services
 * @property {string} apiUrl
 * @property {(request: Request) => Promise<Response>} fetch
 * @property {(url: string) => WebSocket} createWebSocket
 * @property {() => string} createUuid
 * @property {import('zustand/middleware').StateStorage} storage
 * @property {import('zustand/middleware').StateStorage} secureStorage
 * @property {typeof subscribeToNetwork} subscribeToNetwork
 * @property {typeof subscribeToForeground} subscribeToForeground
 * @property {typeof fileExporter} fileExporter
 * @property {(api: object) => import('./push/registerPushToken').PushService} createPushService
 */

/** @returns {Omit<Services, 'createPushService'>} */
export function createDeviceServices(apiUrl) {
    return {
        apiUrl: apiUrl.replace(/\/+$/, ''),
        fetch: (request) => fetch(request),
        createWebSocket: (url) => new WebSocket(url),
        createUuid: randomUUID,
        storage: AsyncStorage,
        secureStorage,
        subscribeToNetwork,
        subscribeToForeground,
        fileExporter,
    };
}
