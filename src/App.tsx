import { useEffect, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { createI18n } from '@/i18n/createI18n';
import { AppNavigator } from '@/navigation/AppNavigator';
import type { Services } from '@/services/Services';
import { AppContext, type AppContextValue } from '@/state/AppContext';
import { createAppStores } from '@/state/appStores';
import { useScheme } from '@/theme/useTheme';

export function App({ services }: { services: Services }): ReactElement {
  const [context] = useState(() => ({ services, stores: createAppStores(services) }));
  const [i18n] = useState(() => createI18n(services.locale.getLanguageTags()));
  const barStyle = useScheme() === 'dark' ? 'light-content' : 'dark-content';

  useEffect(() => startApp(context), [context]);

  return (
    <AppContext value={context}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <services.SafeAreaProvider>
            <StatusBar barStyle={barStyle} />
            <ErrorBoundary>
              <AppNavigator />
            </ErrorBoundary>
          </services.SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </AppContext>
  );
}

/** Library shows the progress or failure of runStartup. Unreadable settings keep their defaults. */
function startApp({ services, stores }: AppContextValue): void {
  void Promise.allSettled([
    stores.startup.getState().runStartup(),
    stores.settings.getState().loadSettings(),
    services.splashScreen.hideSplash(),
  ]);
}
