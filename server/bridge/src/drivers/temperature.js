export function roundToTenth(value) {
    return Math.round(value * 10) / 10;
}

export function convertToCelsius(fahrenheit) {
    return roundToTenth(((fahrenheit - 32) * 5) / 9);
}

export function convertToFahrenheit(celsius) {
    return roundToTenth((celsius * 9) / 5 + 32);
}
