import { formatDate, formatTime } from '@/app/config/locale';
import { recordLogText } from '@/constants/text/recordLog';
import type { LoggedVisit } from '@/domain/recordLog';

/** "Office on Mon, 2 March 2026 at 08:12" */
export function formatRecordName({ visit, place }: LoggedVisit): string {
  const arrivalTime = visit.source === 'auto' ? formatTime(visit.arrivedAt) : null;
  return recordLogText.formatRecordName(place.name, formatDate(visit.localDate), arrivalTime);
}
