/** @param {'C' | 'F'} temperatureUnit */
export function convertTemperatureDifference(kelvin, temperatureUnit) {
    return temperatureUnit === 'F' ? kelvin * 1.8 : kelvin;
}

/** @param {'C' | 'F'} temperatureUnit */
export function convertTemperature(celsius, temperatureUnit) {
    return temperatureUnit === 'F' ? celsius * 1.8 + 32 : celsius;
}
