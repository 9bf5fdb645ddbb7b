import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { HomeScreen } from '../calculator/HomeScreen';
import { ConstructionKeyboardScreen } from '../constructionKeyboard/ConstructionKeyboardScreen';
import { ConverterScreen } from '../converter/ConverterScreen';
import { FeedScreen } from '../feed/FeedScreen';
import { SessionScreen } from '../feed/SessionScreen';
import { SessionsScreen } from '../feed/SessionsScreen';
import { HistoryScreen } from '../history/HistoryScreen';
import { MemoryScreen } from '../memory/MemoryScreen';
import { ModuleExportScreen } from '../programs/ModuleExportScreen';
import { ProgramEditorScreen } from '../programs/ProgramEditorScreen';
import { ProgramsScreen } from '../programs/ProgramsScreen';
import { PlotScreen } from '../plot/PlotScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { PrimeKeysScreen } from '../settings/PrimeKeysScreen';
import { ToolsScreen } from '../tools/ToolsScreen';
import { ValueScreen } from '../value/ValueScreen';
import { WorkspaceScreen } from '../workspace/WorkspaceScreen';
import { ToastProvider, useTheme } from '../ui';
import type { Routes } from './routes';
import { WhenLoaded } from './WhenLoaded';

const Stack = createNativeStackNavigator<Routes>();

export function Navigator(): ReactElement {
  const { dark, colors } = useTheme();
  const theme = { ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colors.background } };
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      {/* From iOS 26 a swipe back could start anywhere, and would fight every sideways drag. */}
      <Stack.Navigator
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
        layout={({ state: { routes, index }, children }) => (
          <ToastProvider screen={routes[index].key} atTop={routes[index].name === 'Home'}>
            {children}
          </ToastProvider>
        )}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Tools" component={ToolsScreen} />
        <Stack.Screen name="Converter" component={ConverterScreen} />
        <Stack.Screen name="Memory" component={MemoryScreen} />
        <Stack.Group screenLayout={({ children }) => <WhenLoaded>{children}</WhenLoaded>}>
          <Stack.Screen name="History" component={HistoryScreen} />
          <Stack.Screen name="Feed" component={FeedScreen} />
          <Stack.Screen name="Sessions" component={SessionsScreen} />
          <Stack.Screen name="Session" component={SessionScreen} />
        </Stack.Group>
        <Stack.Screen name="Programs" component={ProgramsScreen} />
        <Stack.Screen name="ProgramEditor" component={ProgramEditorScreen} />
        <Stack.Screen name="ModuleExport" component={ModuleExportScreen} />
        <Stack.Screen name="Plot" component={PlotScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen
          name="ConstructionKeyboard"
          component={ConstructionKeyboardScreen}
          options={{ presentation: 'transparentModal', animation: 'fade' }}
          // On iOS this sheet lies over the navigator's own toast.
          layout={({ route, children }) => (
            <ToastProvider atTop screen={route.key}>
              {children}
            </ToastProvider>
          )}
        />
        <Stack.Screen name="Value" component={ValueScreen} />
        <Stack.Screen name="Workspace" component={WorkspaceScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="PrimeKeys" component={PrimeKeysScreen} />
        {/* Loaded when first opened, so that start-up does without their content. */}
        <Stack.Screen name="Examples" getComponent={() => require('../examples/ExamplesScreen').ExamplesScreen} />
        <Stack.Screen name="Example" getComponent={() => require('../examples/ExampleScreen').ExampleScreen} />
        <Stack.Screen name="Manual" getComponent={() => require('../manual/ManualScreen').ManualScreen} />
        <Stack.Screen name="Chapter" getComponent={() => require('../manual/ChapterScreen').ChapterScreen} />
        <Stack.Screen name="Licences" getComponent={() => require('../licences/LicencesScreen').LicencesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
