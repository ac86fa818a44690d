import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { RouteParameters } from '@/routes';
import { BodyEditScreen } from '@/screens/BodyEditScreen';
import { LibraryScreen } from '@/screens/LibraryScreen';
import { PreviewScreen } from '@/screens/PreviewScreen';
import { RecordingScreen } from '@/screens/RecordingScreen';
import { TitleEditScreen } from '@/screens/TitleEditScreen';
import { useColors, useScheme } from '@/theme/useTheme';

const Stack = createNativeStackNavigator<RouteParameters>();

export function AppNavigator(): ReactElement {
  const theme = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const backgroundColor = useColors().background;
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation,
          contentStyle: { backgroundColor },
          // A full-screen back swipe would take over the slider and the vertical page's scrolling.
          fullScreenGestureEnabled: false,
        }}
      >
        <Stack.Screen name="Library" component={LibraryScreen} />
        <Stack.Screen name="TitleEdit" component={TitleEditScreen} />
        <Stack.Screen name="BodyEdit" component={BodyEditScreen} />
        <Stack.Screen name="Recording" component={RecordingScreen} />
        <Stack.Screen name="Preview" component={PreviewScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
