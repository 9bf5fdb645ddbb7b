import { weakMapMemoize } from '@reduxjs/toolkit';
import { useFonts } from 'expo-font';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { CrashScreen } from './components/navigation/CrashScreen';
import { Navigator } from './components/navigation/Navigator';
import { LocaleContext, ServicesContext, ThemeContext, useSystemTheme } from './components/ui';
import { fontFiles } from './components/ui/fontFiles';
import { LOCALES, type Locale } from './engine/settings';
import type { KeyValueStore, Services } from './services/services';
import { finishLoading, retrySave } from './store/actions';
import { useAppDispatch, useAppSelector } from './store/hooks';
import { selectLocale } from './store/selectors';
import { createAppStore } from './store/store';

// Otherwise a blank page would show until the fonts and the stored data are in.
void SplashScreen.preventAutoHideAsync();

const deviceLocale = (): Locale =>
  getLocales().flatMap(({ languageCode }) => LOCALES.filter((locale) => locale === languageCode))[0] ?? 'en';

/** Android mounts the app anew when the text size changes, and two stores would write over each other's pages. */
const storeOn = weakMapMemoize((storage: KeyValueStore) => createAppStore({ storage, locale: deviceLocale() }));

function Screens(): ReactElement {
  useEffect(() => SplashScreen.hide(), []);
  const dispatch = useAppDispatch();
  useEffect(() => void dispatch(finishLoading()), [dispatch]);
  return (
    <LocaleContext value={useAppSelector(selectLocale)}>
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <Navigator />
      </ErrorBoundary>
    </LocaleContext>
  );
}

export function App({ services }: { services: Services }): ReactElement {
  const theme = useSystemTheme();
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const { store, persistor } = storeOn(services.storage);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => store.dispatch(retrySave()));
    return () => subscription.remove();
  }, [store]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider style={{ backgroundColor: theme.colors.background }}>
        <StatusBar />
        <ThemeContext value={theme}>
          <ServicesContext value={services}>
            <Provider store={store}>
              <PersistGate persistor={persistor}>{(fontsLoaded || fontError) && <Screens />}</PersistGate>
            </Provider>
          </ServicesContext>
        </ThemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
