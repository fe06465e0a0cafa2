import { createTheme, rem } from '@mantine/core';
import { resolveVariantColors, THEME_COLORS } from './colors';
import classes from './theme.module.css';

const FONT_FAMILY = 'B612, system-ui, sans-serif';
const HEADING = { fontSize: rem(17), lineHeight: rem(24) };

const fillScale = (value: string): Record<string, string> =>
  Object.fromEntries(['xs', 'sm', 'md', 'lg', 'xl'].map((size) => [size, value]));

const MEDIUM = { defaultProps: { size: 'md' } };
const OVERLAY = {
  defaultProps: { closeButtonProps: { 'aria-label': 'Close', size: 'xl' } },
  classNames: { content: classes.dialog, header: classes.dialogHeader, title: classes.dialogTitle },
};

/** The flight deck look of LOOK.md. */
export const theme = createTheme({
  colors: THEME_COLORS,
  primaryColor: 'accent',
  white: 'var(--color-panel)',
  black: 'var(--color-text)',
  variantColorResolver: resolveVariantColors,
  respectReducedMotion: true,
  cursorType: 'pointer',
  fontFamily: FONT_FAMILY,
  fontFamilyMonospace: 'ui-monospace, monospace',
  fontSizes: { xs: rem(11), sm: rem(13), md: rem(15), lg: rem(17), xl: rem(22) },
  lineHeights: { xs: '1.4545', sm: '1.3846', md: '1.4667', lg: '1.4118', xl: '1.2727' },
  headings: {
    fontFamily: FONT_FAMILY,
    sizes: {
      h1: { fontSize: rem(22), lineHeight: rem(28) },
      h2: HEADING,
      h3: { fontSize: rem(15), lineHeight: rem(22) },
    },
  },
  spacing: { xxs: rem(4), xs: rem(8), sm: rem(12), md: rem(16), lg: rem(24), xl: rem(32) },
  radius: fillScale(rem(4)),
  shadows: fillScale('none'),
  components: {
    ActionIcon: { defaultProps: { variant: 'subtle', size: 'var(--control-height)' } },
    Anchor: { defaultProps: { underline: 'always' } },
    Button: { ...MEDIUM, classNames: { root: classes.button } },
    Checkbox: MEDIUM,
    Drawer: OVERLAY,
    Input: { ...MEDIUM, classNames: { wrapper: classes.inputWrapper, input: classes.input } },
    InputWrapper: { ...MEDIUM, classNames: { label: classes.label } },
    Modal: { ...OVERLAY, defaultProps: { ...OVERLAY.defaultProps, size: 560, padding: 'lg' } },
    MultiSelect: MEDIUM,
    NativeSelect: MEDIUM,
    Notification: {
      defaultProps: { closeButtonProps: { 'aria-label': 'Dismiss' } },
      classNames: { root: classes.notification, description: classes.notificationText },
    },
    NumberInput: MEDIUM,
    PasswordInput: {
      defaultProps: {
        size: 'md',
        visibilityToggleButtonProps: { 'aria-label': 'Show or hide the characters', size: 'lg' },
      },
    },
    Pill: { defaultProps: { radius: 'sm' } },
    Popover: { classNames: { dropdown: classes.dropdown } },
    Radio: MEDIUM,
    Select: MEDIUM,
    Switch: { defaultProps: { size: 'md', radius: 'sm', withThumbIndicator: false } },
    Table: {
      defaultProps: { horizontalSpacing: 'md', verticalSpacing: 'sm', fz: 'md' },
      classNames: { th: classes.tableHeader },
    },
    TextInput: MEDIUM,
    Textarea: MEDIUM,
  },
});
