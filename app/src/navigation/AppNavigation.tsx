import { DefaultTheme, NavigationContainer, type ParamListBase } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType } from 'react';
import { useIsMotionReduced } from '@hooks/useIsMotionReduced';
import { SignInCodeScreen } from '@screens/auth/SignInCodeScreen';
import { SignInEmailScreen } from '@screens/auth/SignInEmailScreen';
import { WelcomeScreen } from '@screens/auth/WelcomeScreen';
import { TRANSITION_MS } from '@theme/metrics';
import { usePalette } from '@theme/PaletteContext';
import { appRoutes } from './appRoutes';
import { rootNavigation } from './rootNavigation';
import type { RouteDefinition, RouteTable } from './routeTable';
import type { SignedOutParams } from './types';

const Stack = createNativeStackNavigator<ParamListBase>();

const signedOutRoutes: RouteTable<SignedOutParams> = {
  Welcome: { getComponent: () => WelcomeScreen },
  SignInEmail: { getComponent: () => SignInEmailScreen },
  SignInCode: { getComponent: () => SignInCodeScreen },
};

function getAnimation({ isModal }: RouteDefinition, isMotionReduced: boolean) {
  if (isMotionReduced) {
    return 'none';
  }
  // A native modal presentation would cover the toast, so a modal route only slides like one.
  return isModal ? 'slide_from_bottom' : 'default';
}

export function AppNavigation({ isSignedIn }: { isSignedIn: boolean }) {
  const { background, isNight } = usePalette();
  const isMotionReduced = useIsMotionReduced();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isNight,
      colors: { ...DefaultTheme.colors, background, card: background },
    }),
    [background, isNight],
  );
  return (
    <NavigationContainer ref={rootNavigation} theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false, animationDuration: TRANSITION_MS }}>
        {Object.entries(isSignedIn ? appRoutes : signedOutRoutes).map(([name, route]) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={route.getComponent as () => ComponentType}
            options={{ animation: getAnimation(route, isMotionReduced) }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
