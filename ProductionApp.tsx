import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/app/App';
import { fileSharer } from '@/platform/fileSharer';
import { geocoder } from '@/platform/geocoder';
import { links } from '@/platform/links';
import { GoogleMapView } from '@/platform/map';
import type { Services } from '@/services/createServices';
import type { ScreenPlatform } from '@/types/platform';

const screenPlatform: ScreenPlatform = { MapView: GoogleMapView, geocoder, fileSharer, links };

export default function ProductionApp({ services }: { services: Services }) {
  return (
    <SafeAreaProvider>
      <App services={services} screenPlatform={screenPlatform} />
    </SafeAreaProvider>
  );
}
