import type { IconName } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { commonText } from '@/constants/text/common';
import { placeEditorText } from '@/constants/text/placeEditor';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { useServices } from '../store/appContext';

/** Explains a refused permission, and links to the app's page in the system settings. */
export function PermissionNotice({ icon, message }: { icon: IconName; message: string }) {
  const { locationAccess } = useServices();
  const [openSettings] = useAsyncAction(locationAccess.openAppSettings, commonText.actionFailed);
  return (
    <Notice
      icon={icon}
      message={message}
      actionLabel={placeEditorText.settings}
      onPress={openSettings}
    />
  );
}
