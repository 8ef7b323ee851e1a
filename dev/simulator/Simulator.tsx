import './simulator.css';

import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/app/App';

import { useDeviceState } from '../standIns/deviceState';
import { screenPlatform, services } from './appProcess';
import { Panel } from './Panel';
import { SystemOverlay } from './SystemOverlay';

/** Below this window width the app fills the window and the panel is a drawer. */
const MIN_FRAMED_WIDTH = 760;

const INSETS = {
  regular: { top: 47, bottom: 24, left: 0, right: 0 },
  small: { top: 20, bottom: 0, left: 0, right: 0 },
  unframed: { top: 26, bottom: 0, left: 0, right: 0 },
};

export function Simulator() {
  const screenSize = useDeviceState((state) => state.screenSize);
  const isFramed = useWindowDimensions().width >= MIN_FRAMED_WIDTH;
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  const layout = isFramed ? screenSize : 'unframed';

  return (
    <div className={`simulator ${layout}`}>
      <main className="phone">
        <SafeAreaProvider>
          <SafeAreaInsetsContext value={INSETS[layout]}>
            <App services={services} screenPlatform={screenPlatform} />
          </SafeAreaInsetsContext>
        </SafeAreaProvider>
        <SystemOverlay />
      </main>
      {(isFramed || isDrawerOpen) && <Panel />}
      {!isFramed && (
        <button
          className="drawer-toggle"
          aria-expanded={isDrawerOpen}
          onClick={() => setIsDrawerOpen(!isDrawerOpen)}
        >
          {isDrawerOpen ? 'Close simulator' : 'Simulator'}
        </button>
      )}
    </div>
  );
}
