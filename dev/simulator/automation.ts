import type { PlaceDraft } from '@/domain/place';

import { DEFAULT_DRAFT, generateUniformRecords } from '../sampleData/generateRecords';
import { getDeviceState, setDeviceState } from '../standIns/deviceState';
import { advanceClockTo, loadRecords, moveDevice } from './actions';
import { services } from './appProcess';

/** Exposed as `window.daymark`, for browser tests and benchmarks to set up their preconditions. */
export const automation = {
  services,
  getDeviceState,
  setDeviceState,
  moveDevice,
  advanceClockTo,
  loadRecords,
  generateUniformRecords,
  addPlace: (changes: Partial<PlaceDraft>) =>
    services.places.addPlace({ ...DEFAULT_DRAFT, ...changes }),
};
