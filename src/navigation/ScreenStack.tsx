import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ComponentType, type ReactNode } from 'react';
import { SheetHost } from '../components/SheetHost';
import { useTheme } from '../theme/useTheme';
import type { Routes } from './routes';
import type { ScreensOf } from './ScreensOf';

const Stack = createNativeStackNavigator();

interface Props {
  screens: Partial<ScreensOf<Routes>>;
  first: keyof Routes;
  firstParams?: object;
  /** A screen closes when its key changes. */
  keyOf?(name: string): string | undefined;
  /** Mounted beside the screens, once they can be navigated to. */
  children?: ReactNode;
}

export function ScreenStack({ screens, first, firstParams, keyOf, children }: Props) {
  const { colors, isDark } = useTheme();
  const [isReady, setIsReady] = useState(false);
  const theme = useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    const { accent: primary, page: background, card, text, hairline: border } = colors;
    return { ...base, colors: { ...base.colors, primary, background, card, text, border } };
  }, [colors, isDark]);

  return (
    <NavigationContainer theme={theme} onReady={() => setIsReady(true)}>
      <SheetHost>
        <Stack.Navigator initialRouteName={first} screenOptions={{ headerShown: false }}>
          {Object.entries(screens).map(([name, screen]) => (
            <Stack.Screen
              key={name}
              name={name}
              navigationKey={keyOf?.(name)}
              component={screen as ComponentType}
              initialParams={name === first ? firstParams : undefined}
            />
          ))}
        </Stack.Navigator>
        {isReady && children}
      </SheetHost>
    </NavigationContainer>
  );
}
