import { useEffect, useState } from 'react';

import { Icon } from '@/components/Icon';
import { PillButton } from '@/components/PillButton';
import { introText } from '@/constants/text/intro';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { useAppTheme } from '../config/theme';
import { useServices } from '../store/appContext';
import { type IntroFeature, IntroPage } from './IntroPage';

const DOUBLE_TAP_INTERVAL_MS = 400;

const FEATURES: IntroFeature[] = [
  { icon: 'calendar-check', description: introText.locationUses },
  { icon: 'cellphone-lock', description: introText.recordStorage },
  { icon: 'gesture-tap', description: introText.permissionAdvice },
];

/** The prominent disclosure that the stores require before a background location prompt. */
export function DisclosurePage() {
  const { colors } = useAppTheme();
  const { locationAccess, logError, updateSettings } = useServices();

  // The buttons replace "Get started", and the second tap of a double tap is not an answer.
  const [pointerEvents, setPointerEvents] = useState<'none' | undefined>('none');
  useEffect(() => {
    const timeoutId = setTimeout(() => setPointerEvents(undefined), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  const [completeIntro, isCompleting] = useAsyncAction(async (hasConsented: boolean) => {
    if (hasConsented) {
      // After a failed request, the tracking banner offers it again.
      await locationAccess
        .requestAlwaysPermission()
        .catch((error) => logError('requestAlwaysPermission failed', error));
    }
    await updateSettings({ hasCompletedIntro: true });
  });

  return (
    <IntroPage
      renderArtwork={(size) => (
        <Icon name="map-marker-radius" size={size} color={colors.onGradient} />
      )}
      title={introText.disclosureTitle}
      message={introText.disclosure}
      features={FEATURES}
    >
      <PillButton
        variant="onGradient"
        label={introText.continue}
        isBusy={isCompleting}
        onPress={() => completeIntro(true)}
        style={{ pointerEvents }}
      />
      <PillButton
        variant="onGradientText"
        label={introText.decline}
        disabled={isCompleting}
        onPress={() => completeIntro(false)}
        style={{ pointerEvents }}
      />
    </IntroPage>
  );
}
