import { createCssVariables } from '@theme/css-variables';
import { themeColors, type ThemeName } from '@theme/tokens';
import { DefaultTheme, type Theme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { colorScheme, vars } from 'nativewind';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme, View } from 'react-native';

import { ThemeContext } from '@/hooks/use-theme';
import { useSettingsStore } from '@/stores/settings-store';

function createThemeValues(themeName: ThemeName) {
  const navigationTheme: Theme = {
    ...DefaultTheme,
    dark: themeName === 'dark',
    colors: { ...DefaultTheme.colors, background: themeColors[themeName].background },
  };
  return { variables: vars(createCssVariables(themeName)), navigationTheme };
}

const themeValues = { light: createThemeValues('light'), dark: createThemeValues('dark') };

export function ThemeProvider({ children }: { children: ReactNode }) {
  const setting = useSettingsStore((settings) => settings.theme);
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName = setting === 'system' ? systemThemeName : setting;
  const { variables, navigationTheme } = themeValues[themeName];

  // The phone's own pickers and dialogs follow this.
  useEffect(() => colorScheme.set(setting), [setting]);

  return (
    <ThemeContext value={themeName}>
      <NavigationThemeProvider value={navigationTheme}>
        <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
        <View className="flex-1" style={variables}>
          {children}
        </View>
      </NavigationThemeProvider>
    </ThemeContext>
  );
}
