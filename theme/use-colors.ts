import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';
import palettes from './colors.json';

export type ColorScheme = keyof typeof palettes;
export type Palette = typeof palettes.light;
export type ColorName = keyof Palette;

/** The appearance that the user chose in Settings. */
export const AppearanceContext = createContext<ColorScheme | 'system'>('system');

export function useActiveColorScheme(): ColorScheme {
    const appearance = use(AppearanceContext);
    const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
    return appearance === 'system' ? systemColorScheme : appearance;
}

/** Returns the active palette, for props that take a color value and not a class name. */
export function useColors(): Palette {
    return palettes[useActiveColorScheme()];
}
