import { MAX_PLACE_COUNT } from '@/constants/limits';

import { generateCommuterRecords, generateUniformRecords } from '../sampleData/generateRecords';
import { clock } from '../standIns/clock';
import { deviceName, setDeviceState, useDeviceState } from '../standIns/deviceState';
import { loadRecords, resetDevice, restartProcess } from './actions';
import { location } from './appProcess';
import { ClockSection } from './ClockSection';
import { ActionButton, Choice, Section, Toggle, usePanelBusy } from './controls';
import { MovementSection } from './MovementSection';
import { SyncSection } from './SyncSection';

const LARGE_SAMPLE = { placeCount: MAX_PLACE_COUNT, yearCount: 5, visitCount: 5000 };

export function Panel() {
  const device = useDeviceState();
  return (
    <aside className="panel" aria-label="Simulator" aria-busy={usePanelBusy()}>
      <h2>
        Simulator <small>device {deviceName}</small>
      </h2>
      <MovementSection />
      <ClockSection />
      <Section title="Phone settings">
        <Choice
          label="Location permission"
          value={device.access.permissionState}
          labelsByValue={{
            unknown: 'Not asked',
            always: 'Always',
            whenInUse: 'While using',
            denied: 'Denied',
          }}
          onChange={(permissionState) => location.changeAccess({ permissionState })}
        />
        <Toggle
          label="Precise location"
          isOn={device.access.isPrecise}
          onChange={(isPrecise) => location.changeAccess({ isPrecise })}
        />
        <Toggle
          label="Location services"
          isOn={device.access.areServicesEnabled}
          onChange={(areServicesEnabled) => location.changeAccess({ areServicesEnabled })}
        />
        <Toggle
          label="Network"
          isOn={device.isOnline}
          onChange={(isOnline) => setDeviceState({ isOnline })}
        />
        <Choice
          label="Screen size"
          value={device.screenSize}
          labelsByValue={{ regular: '390 × 844', small: '320 × 568' }}
          onChange={(screenSize) => setDeviceState({ screenSize })}
        />
      </Section>
      <SyncSection />
      <Section title="Faults">
        <Choice
          label="Geocoder"
          value={device.geocoderMode}
          labelsByValue={{
            fixed: 'Fixed results',
            slow: 'Slow results',
            empty: 'Empty',
            error: 'Error',
          }}
          onChange={(geocoderMode) => setDeviceState({ geocoderMode })}
        />
        <Choice
          label="Storage"
          value={device.storageFault}
          labelsByValue={{
            none: 'Working',
            writes: 'Writes fail',
            partitionReads: 'Month reads fail',
            allReads: 'All reads fail',
          }}
          onChange={(storageFault) => setDeviceState({ storageFault })}
        />
        <Toggle
          label="Position timeout"
          isOn={device.doesPositionTimeOut}
          onChange={(doesPositionTimeOut) => setDeviceState({ doesPositionTimeOut })}
        />
      </Section>
      <Section title="Data and process">
        <ActionButton
          label="Load sample years"
          action={() => loadRecords(generateCommuterRecords(clock.getNow()))}
        />
        <ActionButton
          label="Load 20 places"
          action={() => loadRecords(generateUniformRecords(clock.getNow(), LARGE_SAMPLE))}
        />
        <ActionButton label="Restart process" action={restartProcess} />
        <ActionButton label="Reset device" action={resetDevice} />
      </Section>
    </aside>
  );
}
