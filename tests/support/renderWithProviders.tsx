import { render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';

import { lightTheme } from '@/app/config/theme';
import { AppContext } from '@/app/store/appContext';
import { createClockStore } from '@/app/store/clockStore';

/** Renders one screen over `services`, without a navigator. */
export function renderWithProviders(element, services) {
  const contextValue = { services, clockStore: createClockStore(services.clock) };
  function Providers({ children }) {
    return (
      <AppContext value={contextValue}>
        <GestureHandlerRootView>
          <PaperProvider theme={lightTheme}>{children}</PaperProvider>
        </GestureHandlerRootView>
      </AppContext>
    );
  }
  return render(element, { wrapper: Providers });
}
