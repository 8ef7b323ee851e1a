import { useStore } from 'zustand';

import { containsPosition, listLivePlaces } from '@/domain/place';

import { setDeviceState, useDeviceState } from '../standIns/deviceState';
import { leaveAllPlaces, moveDevice } from './actions';
import { services } from './appProcess';
import { ActionButton, Section, Toggle } from './controls';

export function MovementSection() {
  const { position, dropsGeofenceEvents } = useDeviceState();
  const places = listLivePlaces(useStore(services.store.snapshots, ({ state }) => state.places));
  return (
    <Section title="Movement">
      {places.length === 0 && <p>Add a place in the app, then go there from here.</p>}
      {places.map((place) =>
        containsPosition(place, position) ? (
          <ActionButton key={place.id} label={`Leave ${place.name}`} action={leaveAllPlaces} />
        ) : (
          <ActionButton
            key={place.id}
            label={`Go to ${place.name}`}
            action={() => moveDevice(place)}
          />
        ),
      )}
      <Toggle
        label="Drop geofence events"
        isOn={dropsGeofenceEvents}
        onChange={(isOn) => setDeviceState({ dropsGeofenceEvents: isOn })}
      />
    </Section>
  );
}
