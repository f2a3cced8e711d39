import { useSettings } from './useSettings';

/** @returns {'C' | 'F'} */
export function useTemperatureUnit() {
    return useSettings((settings) => settings.temperatureUnit);
}
