export const colors = {
    background: '#09091A',
    card: '#13132A',
    sheet: '#1C1C38',
    glow: '#7B2FBE',
    scrim: '#02020A',
    floatingBar: 'rgba(24, 24, 46, 0.94)',
    border: 'rgba(255, 255, 255, 0.08)',
    divider: 'rgba(255, 255, 255, 0.07)',
    control: 'rgba(255, 255, 255, 0.07)',
    track: 'rgba(255, 255, 255, 0.13)',
    inactive: '#565A80',
    transparent: 'transparent',

    text: '#EDEDF5',
    textSecondary: '#9199BA',
    textOnAccent: '#FFFFFF',
    textOnFill: '#09091A',

    accent: '#8947CA',
    accentText: '#C9A8F0',
    accentSurface: '#251A42',

    cool: '#44C8CA',
    heat: '#FF7043',
    fan: '#66BB6A',
    dry: '#FFA726',
    auto: '#C58AF0',

    critical: '#FF6B6B',
    criticalFill: '#D12F4B',
    warning: '#FFB74D',
    info: '#64B5F6',
    success: '#26D07C',
};

/** `hexColor` has six digits. The alpha suffixes are 13% and 35%. */
function createTone(hexColor) {
    return { foreground: hexColor, background: `${hexColor}21`, border: `${hexColor}59` };
}

export const tones = {
    neutral: createTone(colors.textSecondary),
    accent: { foreground: colors.accentText, background: `${colors.accent}33`, border: `${colors.accent}80` },
    critical: createTone(colors.critical),
    warning: createTone(colors.warning),
    info: createTone(colors.info),
    success: createTone(colors.success),
    cool: createTone(colors.cool),
    heat: createTone(colors.heat),
    fan: createTone(colors.fan),
    dry: createTone(colors.dry),
    auto: createTone(colors.auto),
};

export const gradients = {
    button: ['#602FBE', '#8947CA'],
    brand: ['#7B2FBE', '#3981B9', '#44C8CA'],
    bar: ['#A866E8', '#602FBE'],
    footerFade: [`${colors.background}00`, colors.background],
    bottomFade: [`${colors.background}00`, `${colors.background}E6`, colors.background],
};

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };

export const radii = { small: 8, tile: 16, card: 20, sheet: 30, pill: 999 };

export const sizes = {
    touchTarget: 44,
    button: 54,
    field: 54,
    icon: 20,
    smallIcon: 16,
    header: 60,
    // With the gap below it.
    offlineBanner: 76,
    tabBar: 64,
    primaryTab: 74,
    compactPrimaryTab: 66,
    // Below this window width, rows drop decoration to keep their text readable.
    compactWidth: 360,
    // Below this window height, secondary content shrinks or moves down.
    shortHeight: 640,
};

export const opacities = { pressed: 0.7, disabled: 0.4 };

// Milliseconds. Reanimated skips every animation when the phone asks for reduced motion.
export const durations = { transition: 200 };

export const shadows = {
    floating: { boxShadow: '0 8px 24px rgba(0, 0, 0, 0.5)' },
    glow: { boxShadow: '0 0 22px rgba(123, 47, 190, 0.55)' },
};

// Android ignores `fontWeight` on a loaded font, so each weight is its own family.
export const fontFamilies = {
    regular: 'Outfit_400Regular',
    medium: 'Outfit_500Medium',
    semibold: 'Outfit_600SemiBold',
    bold: 'Outfit_700Bold',
};

export const typography = {
    setpoint: { fontFamily: fontFamilies.semibold, fontSize: 64, lineHeight: 74, letterSpacing: -1.5 },
    title: { fontFamily: fontFamilies.bold, fontSize: 34, lineHeight: 42, letterSpacing: -0.6 },
    metric: { fontFamily: fontFamilies.semibold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
    heading: { fontFamily: fontFamilies.semibold, fontSize: 20, lineHeight: 26 },
    subheading: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 21 },
    body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
    bodyMedium: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 21 },
    caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
    captionMedium: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
    badge: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
    code: { fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 18, letterSpacing: 0.4 },
    tab: { fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 14 },
    label: {
        fontFamily: fontFamilies.semibold,
        fontSize: 12,
        lineHeight: 16,
        letterSpacing: 1.2,
        textTransform: 'uppercase',
    },
};
