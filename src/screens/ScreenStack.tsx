import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { AboutScreen } from './AboutScreen';
import { EditorScreen } from './EditorScreen';
import { HelpScreen } from './HelpScreen';
import { HomeScreen } from './HomeScreen';
import { RecordingScreen } from './RecordingScreen';
import { SettingsScreen } from './SettingsScreen';
import { DARK_PALETTE } from '../config/colors';
import { usePalette, useReduceMotion } from '../context/AppearanceContext';
import { useIsCovered } from '../context/LayerContext';
import type { RouteParams } from '../types/navigation';

const Stack = createNativeStackNavigator<RouteParams>();

export function ScreenStack(): ReactElement {
  const palette = usePalette();
  const reducesMotion = useReduceMotion();
  const isCovered = useIsCovered();
  const isDark = palette === DARK_PALETTE;
  return (
    <NavigationContainer
      theme={isDark ? DarkTheme : DefaultTheme}
      documentTitle={{ enabled: false }}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: reducesMotion ? 'none' : 'default',
          contentStyle: { backgroundColor: palette.page },
          // A swipe would take a screen away from under its open sheet.
          gestureEnabled: !isCovered,
          // From iOS 26 a swipe anywhere goes back, which would fight vertical text and sliders.
          fullScreenGestureEnabled: false,
        }}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen name="Recording" component={RecordingScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Help" component={HelpScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
