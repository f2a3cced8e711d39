import { createDeviceServices } from './createDeviceServices';
import { createExpoPushService } from './push/createExpoPushService';

const HTTPS_URL_PATTERN = /^https:\/\/[^\s/]+/i;

export function createProductionServices(apiUrl) {
    if (!HTTPS_URL_PATTERN.test(apiUrl)) {
        throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, received "${apiUrl ?? ''}"`);
    }
    return { ...createDeviceServices(apiUrl), createPushService: createExpoPushService };
}
