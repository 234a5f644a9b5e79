// Colour tokens by role. Every text token meets WCAG AA on `background` and `surface`.

const SHARED_COLORS = {
  accent: '#E8743A',
  onAccent: '#14161D',
  accentSurface: 'rgba(232, 116, 58, 0.1)',
  highlight: 'rgba(232, 116, 58, 0.26)',
  onImage: '#F4EFE6',
  imageOverlay: 'rgba(20, 22, 29, 0.72)',
  backdrop: 'rgba(8, 9, 12, 0.6)',
  userPosition: '#5B9BF0',
};

export const PALETTES = {
  dark: {
    ...SHARED_COLORS,
    background: '#14161D',
    backgroundTransparent: 'rgba(20, 22, 29, 0)',
    surface: '#1B1E27',
    textPrimary: '#F4EFE6',
    textSecondary: 'rgba(244, 239, 230, 0.78)',
    textMuted: 'rgba(244, 239, 230, 0.56)',
    divider: 'rgba(244, 239, 230, 0.08)',
    border: 'rgba(244, 239, 230, 0.14)',
    accentText: '#E8743A',
    headlineEmphasis: '#F4B68E',
    success: '#7A9B6A',
    warning: '#C9A24B',
    error: '#D9788A',
  },
  light: {
    ...SHARED_COLORS,
    background: '#F4EFE6',
    backgroundTransparent: 'rgba(244, 239, 230, 0)',
    surface: '#E8DFD0',
    textPrimary: '#14161D',
    textSecondary: 'rgba(20, 22, 29, 0.78)',
    textMuted: 'rgba(20, 22, 29, 0.64)',
    divider: 'rgba(20, 22, 29, 0.08)',
    border: 'rgba(20, 22, 29, 0.14)',
    accentText: '#9E4318',
    headlineEmphasis: '#9E4318',
    success: '#44633A',
    warning: '#755A14',
    error: '#A23748',
  },
};
