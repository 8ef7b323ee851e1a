import { formatDate, formatTime } from '@/app/config/locale';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/limits';
import { getLocalDate } from '@/domain/time';

import { clock, getSimulatedMs } from '../standIns/clock';
import { type DeviceState, setDeviceState, useDeviceState } from '../standIns/deviceState';
import { advanceClockTo } from './actions';
import { services } from './appProcess';
import { ActionButton, Choice, Section } from './controls';

const CLOCK_STEPS = {
  '+2 min': 2 * MINUTE_MS,
  '+15 min': 15 * MINUTE_MS,
  '+1 h': HOUR_MS,
  '+8 h': 8 * HOUR_MS,
  '+1 day': DAY_MS,
  '+1 week': 7 * DAY_MS,
};

const TIME_ZONES = [
  'UTC',
  'Europe/Copenhagen',
  'America/Los_Angeles',
  'Asia/Kolkata',
  'Asia/Tokyo',
];

function changeTimeSettings(changes: Partial<DeviceState>): Promise<void> {
  setDeviceState(changes);
  return services.setAppActive(true);
}

export function ClockSection() {
  const { timeZone, clockAnchor } = useDeviceState();
  const now = clock.getNow();
  return (
    <Section title="Clock">
      <p>
        {clockAnchor
          ? `Held at ${formatDate(getLocalDate(now))}, ${formatTime(now)}`
          : 'Following real time'}
      </p>
      {Object.entries(CLOCK_STEPS).map(([label, durationMs]) => (
        <ActionButton
          key={label}
          label={label}
          action={() => advanceClockTo(getSimulatedMs() + durationMs)}
        />
      ))}
      <ActionButton label="Real time" action={() => changeTimeSettings({ clockAnchor: null })} />
      <Choice
        label="Time zone"
        value={timeZone}
        labelsByValue={Object.fromEntries([...TIME_ZONES, timeZone].map((zone) => [zone, zone]))}
        onChange={(zone) => changeTimeSettings({ timeZone: zone })}
      />
    </Section>
  );
}
