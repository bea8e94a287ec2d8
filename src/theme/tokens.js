// Every colour in the app is defined here.

const FIXED_COLORS = {
  primary: '#2563EB',
  onFill: '#FFFFFF',
  onFillTint: 'rgba(255, 255, 255, 0.2)',
  passFill: '#047857',
  failFill: '#B91C1C',
  passBar: '#10B981',
  failBorder: '#EF4444',
  indicator: '#3B82F6',
  scrim: 'rgba(0, 0, 0, 0.55)',
  // Labels, signatures and the camera look the same in both schemes.
  paper: '#FFFFFF',
  ink: '#000000',
};

export const COLORS = {
  light: {
    ...FIXED_COLORS,
    background: '#F3F4F6',
    card: '#FFFFFF',
    border: '#E5E7EB',
    inputBorder: '#D1D5DB',
    text: '#111827',
    textSecondary: '#5B6472',
    shadow: 'rgba(17, 24, 39, 0.12)',
    neutral: '#4B5563',
    neutralTint: '#E5E7EB',
    accent: '#1D4ED8',
    accentTint: '#EFF6FF',
    accentBorder: '#93C5FD',
    pass: '#047857',
    passTint: '#ECFDF5',
    passBorder: '#6EE7B7',
    fail: '#B91C1C',
    failTint: '#FEF2F2',
    warning: '#B45309',
    warningTint: '#FFFBEB',
    warningBorder: '#FCD34D',
    orange: '#C2410C',
    orangeTint: '#FFEDD5',
    purple: '#7E22CE',
    purpleTint: '#F3E8FF',
    cyan: '#0E7490',
    cyanTint: '#E0F5FA',
  },
  dark: {
    ...FIXED_COLORS,
    background: '#111827',
    card: '#1F2937',
    border: '#374151',
    inputBorder: '#4B5563',
    text: '#F9FAFB',
    textSecondary: '#9CA3AF',
    shadow: 'rgba(0, 0, 0, 0.45)',
    neutral: '#D1D5DB',
    neutralTint: '#374151',
    accent: '#93C5FD',
    accentTint: '#1B2C4F',
    accentBorder: '#2F5BB7',
    pass: '#34D399',
    passTint: '#12332F',
    passBorder: '#0F766E',
    fail: '#FCA5A5',
    failTint: '#3A2029',
    warning: '#FBBF24',
    warningTint: '#372E1E',
    warningBorder: '#92400E',
    orange: '#FDBA74',
    orangeTint: '#402A1E',
    purple: '#D8B4FE',
    purpleTint: '#33264F',
    cyan: '#67E8F9',
    cyanTint: '#143644',
  },
};

export const GRADIENTS = {
  blue: ['#2563EB', '#4338CA'],
  green: ['#05875F', '#065F46'],
  red: ['#DC2626', '#9F1239'],
  orange: ['#C2570C', '#9A3412'],
};

export const ARROW_COLORS = {
  Red: '#EF4444',
  Yellow: '#FACC15',
  Green: '#22C55E',
  Blue: '#3B82F6',
  White: '#FFFFFF',
};

// A weight is selected by its family: fontWeight does not pick a linked font.
export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};
