import type { RaThemeOptions } from 'react-admin';

const LIGHT_COLORS = {
  page: '#f5f7fb',
  card: '#ffffff',
  divider: '#d9e2ec',
  controlBorder: '#70869c',
  text: '#102a43',
  secondaryText: '#46617c',
  accent: '#14606e',
  onAccent: '#ffffff',
  brass: '#a97e2f',
  success: '#17603d',
  warning: '#75490a',
  error: '#a12a22',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  page: '#0b1622',
  card: '#152536',
  divider: '#2d3f52',
  controlBorder: '#7489a0',
  text: '#f0f4f8',
  secondaryText: '#bcccdc',
  accent: '#7ccbd6',
  onAccent: '#0b1622',
  brass: '#d9b46a',
  success: '#9bdcb8',
  warning: '#f1d59c',
  error: '#f7aca5',
};

/** The mark's background, in both modes. */
export const BRAND_SURFACE = { backgroundColor: '#102a43', color: '#f0f4f8' };

function buildTheme(mode: 'light' | 'dark', colors: typeof LIGHT_COLORS): RaThemeOptions {
  const buildColor = (main: string) => ({ main, contrastText: colors.onAccent });
  return {
    palette: {
      mode,
      primary: buildColor(colors.accent),
      secondary: buildColor(colors.brass),
      info: buildColor(colors.accent),
      success: buildColor(colors.success),
      warning: buildColor(colors.warning),
      error: buildColor(colors.error),
      background: { default: colors.page, paper: colors.card },
      text: { primary: colors.text, secondary: colors.secondaryText },
      divider: colors.divider,
    },
    shape: { borderRadius: 12 },
    sidebar: { width: 184, closedWidth: 56 },
    typography: {
      fontFamily: 'system-ui, sans-serif',
      h1: { fontSize: '1.75rem', fontWeight: 700, lineHeight: 1.25 },
      h2: { fontSize: '1.1875rem', fontWeight: 700, lineHeight: 1.3 },
      h3: { fontSize: '1.0625rem', fontWeight: 700, lineHeight: 1.4 },
      h6: { fontWeight: 700 },
      body1: { fontSize: '1.0625rem' },
      body2: { fontSize: '0.9375rem' },
      caption: { fontSize: '0.8125rem' },
      button: { fontSize: '0.9375rem', fontWeight: 600, textTransform: 'none' },
    },
    components: {
      MuiAlert: {
        styleOverrides: { root: { border: `1px solid ${colors.divider}`, whiteSpace: 'pre-wrap' } },
      },
      MuiButton: {
        defaultProps: { disableElevation: true },
        styleOverrides: { root: { minHeight: 48, paddingInline: 16, lineHeight: 1.3 } },
      },
      MuiButtonBase: {
        styleOverrides: {
          root: { '&.Mui-focusVisible': { outline: '2px solid currentColor', outlineOffset: -4 } },
        },
      },
      MuiCard: { defaultProps: { variant: 'outlined' }, styleOverrides: { root: { borderRadius: 16 } } },
      MuiDialog: { styleOverrides: { paper: { borderRadius: 20 } } },
      MuiFormControl: { defaultProps: { variant: 'outlined', margin: 'dense', fullWidth: true } },
      MuiFormHelperText: { styleOverrides: { root: { marginBottom: 8 } } },
      MuiOutlinedInput: { styleOverrides: { notchedOutline: { borderColor: colors.controlBorder } } },
      MuiPaper: { styleOverrides: { root: { backgroundImage: 'none' } } },
      MuiTableCell: {
        styleOverrides: {
          root: { borderColor: colors.divider, '@media (max-width: 900px)': { paddingInline: 8 } },
          head: { color: colors.secondaryText, fontWeight: 600 },
        },
      },
      MuiTextField: { defaultProps: { variant: 'outlined', margin: 'dense', fullWidth: true } },
      RaMenuItemLink: {
        styleOverrides: {
          root: {
            paddingBlock: 12,
            '&.RaMenuItemLink-active': { fontWeight: 700, boxShadow: `inset 4px 0 ${colors.brass}` },
          },
        },
      },
    },
  };
}

export const lightTheme = buildTheme('light', LIGHT_COLORS);
export const darkTheme = buildTheme('dark', DARK_COLORS);
