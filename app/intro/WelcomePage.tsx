import { Logo } from '@/components/Logo';
import { PillButton } from '@/components/PillButton';
import { commonText } from '@/constants/text/common';
import { introText } from '@/constants/text/intro';

import { type IntroFeature, IntroPage } from './IntroPage';

const FEATURES: IntroFeature[] = [
  { icon: 'map-marker-radius', description: introText.automaticRecording },
  { icon: 'calendar-edit', description: introText.manualCorrection },
  { icon: 'shield-lock', description: introText.privacy },
];

export function WelcomePage({ onStart }: { onStart(): void }) {
  return (
    <IntroPage
      renderArtwork={(size) => <Logo size={size} />}
      title={commonText.appName}
      message={introText.tagline}
      features={FEATURES}
    >
      <PillButton variant="onGradient" label={introText.getStarted} onPress={onStart} />
    </IntroPage>
  );
}
