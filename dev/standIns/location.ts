import { getAccessProblem, type LocationAccess, type PermissionState } from '@/domain/health';
import { containsPosition, type Coordinates } from '@/domain/place';
import type { GeofenceEvent, LocationProvider } from '@/types/location';

import { getDeviceState, setDeviceState } from './deviceState';
import { showPrompt } from './systemUi';

const getPermissionState = () => getDeviceState().access.permissionState;

const hasForegroundPermission = () => ['always', 'whenInUse'].includes(getPermissionState());

function updateAccess(changes: Partial<LocationAccess>): void {
  setDeviceState(({ access }) => ({ access: { ...access, ...changes } }));
}

interface AppCallbacks {
  handleGeofenceEvent(event: GeofenceEvent): Promise<void>;
  /** The user returns to the app from the system settings. */
  handleForeground(): Promise<void>;
}

/** The OS side of geofencing: crossings, overlapping state reports and permission prompts. */
export function createLocationStandIn({ handleGeofenceEvent, handleForeground }: AppCallbacks) {
  async function reportStates(regions = getDeviceState().regions): Promise<void> {
    const { access, position, dropsGeofenceEvents } = getDeviceState();
    if (getAccessProblem(access) || dropsGeofenceEvents) return;
    await Promise.all(
      regions.map((region) =>
        handleGeofenceEvent({
          type: containsPosition(region, position) ? 'enter' : 'exit',
          placeId: region.id,
        }),
      ),
    );
  }

  async function setPosition(position: Coordinates): Promise<void> {
    const { regions, position: previousPosition } = getDeviceState();
    setDeviceState({ position });
    await reportStates(
      regions.filter(
        (region) =>
          containsPosition(region, position) !== containsPosition(region, previousPosition),
      ),
    );
  }

  async function changeAccess(changes: Partial<LocationAccess>): Promise<void> {
    updateAccess(changes);
    await handleForeground();
  }

  const provider: LocationProvider = {
    revokesUnusedPermissions: false,
    getAccess: async () => getDeviceState().access,

    async requestForegroundPermission() {
      if (getPermissionState() === 'unknown') {
        const permissionState = await showPrompt<PermissionState>(
          'Allow “Daymark” to use your location?',
          {
            'Allow While Using App': 'whenInUse',
            'Don’t Allow': 'denied',
          },
        );
        await changeAccess({ permissionState });
      }
      return hasForegroundPermission();
    },

    async requestBackgroundPermission() {
      if (getPermissionState() !== 'whenInUse') return;
      const permissionState = await showPrompt<PermissionState>(
        'Allow “Daymark” to also use your location when you are not using the app?',
        { 'Change to Always Allow': 'always', 'Keep Only While Using': 'whenInUse' },
      );
      updateAccess({ permissionState });
    },

    async openSettings(page) {
      await changeAccess(
        page === 'locationServices'
          ? await showPrompt('Settings: Location Services', {
              On: { areServicesEnabled: true },
              Off: { areServicesEnabled: false },
            })
          : await showPrompt<Partial<LocationAccess>>('Settings: location access for Daymark', {
              Always: {
                permissionState: 'always',
                isPrecise: true,
                isBackgroundRefreshEnabled: true,
              },
              'While Using the App': { permissionState: 'whenInUse' },
              Never: { permissionState: 'denied' },
              'Back to Daymark': {},
            }),
      );
    },

    async startGeofencing(regions) {
      if (getPermissionState() !== 'always') {
        throw new Error(`permissionState must be "always", received "${getPermissionState()}"`);
      }
      setDeviceState({ regions });
      void reportStates();
    },

    stopGeofencing: async () => void setDeviceState({ regions: [] }),

    async getCurrentPosition() {
      const { access, position, doesPositionTimeOut } = getDeviceState();
      if (!access.areServicesEnabled) throw new Error('ERR_LOCATION_UNAVAILABLE');
      return doesPositionTimeOut ? new Promise<never>(() => {}) : position;
    },
  };

  return { provider, reportStates, setPosition, changeAccess };
}
