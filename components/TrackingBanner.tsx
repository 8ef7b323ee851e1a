import { useServices } from '@/app/store/appContext';
import { useTrackingProblem } from '@/app/store/selectors';
import { trackingBannerText } from '@/constants/text/banners';
import { commonText } from '@/constants/text/common';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { Notice } from './Notice';

export function TrackingBanner() {
  const problem = useTrackingProblem();
  const { locationAccess } = useServices();
  const [resolveProblem] = useAsyncAction(locationAccess.resolveProblem, commonText.actionFailed);
  if (!problem) return null;
  const { message, action } = trackingBannerText[problem];
  return (
    <Notice
      icon="pause-circle-outline"
      message={message}
      actionLabel={action}
      onPress={() => resolveProblem(problem)}
    />
  );
}
