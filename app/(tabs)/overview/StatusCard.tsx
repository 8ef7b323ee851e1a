import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { formatTime } from '@/app/config/locale';
import { useAppTheme } from '@/app/config/theme';
import { usePlaces, useToday, useTrackingProblem } from '@/app/store/selectors';
import { BrandGradient } from '@/components/BrandGradient';
import { Icon, type IconName } from '@/components/Icon';
import { CARD_RADIUS } from '@/constants/layout';
import { statusText } from '@/constants/text/overview';
import { listMonitoredPlaces } from '@/domain/place';

import { useCurrentVisit } from './useCurrentVisit';

interface RecordingStatus {
  isRecording: boolean;
  icon: IconName;
  title: string;
  detail: string;
}

function useRecordingStatus(): RecordingStatus {
  const monitoredPlaces = listMonitoredPlaces(usePlaces());
  const problem = useTrackingProblem();
  const visit = useCurrentVisit();
  const today = useToday();

  const stopped = { isRecording: false, title: statusText.notRecording };
  if (monitoredPlaces.length === 0) {
    return { ...stopped, icon: 'map-marker-off', detail: statusText.noActivePlace };
  }
  if (problem) return { ...stopped, icon: 'pause-circle', detail: statusText.paused };

  const recording = statusText.formatRecording(monitoredPlaces.length);
  const place = monitoredPlaces.find(({ id }) => id === visit?.placeId);
  if (!visit || !place) {
    return {
      isRecording: true,
      icon: 'radar',
      title: recording,
      detail: statusText.awaitingArrival,
    };
  }
  const title = visit.arrivalEstimated
    ? statusText.formatPresence(place.name)
    : statusText.formatPresenceSince(
        place.name,
        formatTime(visit.arrivedAt),
        visit.localDate < today,
      );
  return { isRecording: true, icon: 'map-marker-radius', title, detail: recording };
}

/** Has the brand gradient only while arrivals are being recorded. */
export function StatusCard() {
  const { colors } = useAppTheme();
  const { isRecording, icon, title, detail } = useRecordingStatus();
  const color = isRecording ? colors.onGradient : colors.onSurfaceVariant;
  const content = (
    <>
      <Icon name={icon} size={28} color={color} />
      <View accessible style={styles.text}>
        <Text variant="titleMedium" style={{ color }}>
          {title}
        </Text>
        <Text variant="bodyMedium" style={{ color }}>
          {detail}
        </Text>
      </View>
    </>
  );
  return isRecording ? (
    <BrandGradient variant="card" style={styles.card}>
      {content}
    </BrandGradient>
  ) : (
    <View style={[styles.card, { backgroundColor: colors.surfaceVariant }]}>{content}</View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: CARD_RADIUS,
  },
  text: { flex: 1 },
});
