import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  lightTheme,
  SHORT_LAYOUT_MAX_HEIGHT,
  TALL_LAYOUT_MIN_HEIGHT,
  WIDE_LAYOUT_MIN_WIDTH,
} from '../constants/theme';

const stylesByFactory = new WeakMap();

export const ThemeContext = createContext(lightTheme);

export function useTheme() {
  return useContext(ThemeContext);
}

function getStyles(createStyles, theme) {
  if (!stylesByFactory.has(createStyles)) stylesByFactory.set(createStyles, new Map());
  const stylesByTheme = stylesByFactory.get(createStyles);
  if (!stylesByTheme.has(theme)) stylesByTheme.set(theme, createStyles(theme.colors));
  return stylesByTheme.get(theme);
}

/** Returns createStyles(colors) for the current theme. Declare createStyles at module level. */
export function useStyles(createStyles) {
  return getStyles(createStyles, useTheme());
}

export function useIsWideLayout() {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}

/** True on a phone in landscape. */
export function useIsShortLayout() {
  return useWindowDimensions().height <= SHORT_LAYOUT_MAX_HEIGHT;
}

/** False on a small phone, and on any phone in landscape. */
export function useIsTallLayout() {
  return useWindowDimensions().height >= TALL_LAYOUT_MIN_HEIGHT;
}
