export function roundToTenth(value) {
    return Math.round(value * 10) / 10;
}

export function convertToCelsius(fahrenheit) {
    return roundToTenth(((fahrenheit - 32) * 5) / 9);
}

export function convertToFahrenheit(celsius) {
    return roundToTenth((celsius * 9) / 5 + 32);
}

/** Returns null for a value in °C that no room or setpoint can have. */
export function getPlausibleTemperature(celsius) {
    return Number.isFinite(celsius) && celsius >= -50 && celsius <= 100 ? celsius : null;
}
