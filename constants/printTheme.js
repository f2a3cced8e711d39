/** The colours of printed documents, which are dark on white. */
export const printColors = {
    text: '#1B1B2F',
    textSecondary: '#5B6180',
    border: '#DEDFEA',
    surface: '#F5F3FB',
    accent: '#6B35B8',
    critical: '#B3263E',
    warning: '#955300',
    info: '#1F62A8',
};
