import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { commonText } from '@/constants/text/common';
import { placeEditorText } from '@/constants/text/placeEditor';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { useServices } from '../store/appContext';
import { PermissionNotice } from './PermissionNotice';
import type { PlaceFieldProps } from './placeForm';
import { SwitchRow } from './SwitchRow';

export function SwitchFields({ control }: PlaceFieldProps) {
  const { requestNotificationPermission } = useServices();
  const { field: notifyField } = useController({ control, name: 'notifyOnArrival' });
  const { field: activeField } = useController({ control, name: 'active' });
  const [isPermissionRefused, setIsPermissionRefused] = useState(false);

  const [requestPermission] = useAsyncAction(async () => {
    const isGranted = await requestNotificationPermission();
    setIsPermissionRefused(!isGranted);
    if (!isGranted) notifyField.onChange(false);
  }, commonText.actionFailed);

  return (
    <View>
      <SwitchRow
        label={placeEditorText.notifyOnArrival}
        isOn={notifyField.value}
        onChange={(isOn) => {
          notifyField.onChange(isOn);
          if (isOn) requestPermission();
        }}
      />
      {isPermissionRefused && (
        <PermissionNotice icon="bell-off-outline" message={placeEditorText.notificationsRefused} />
      )}
      <SwitchRow
        label={placeEditorText.active}
        hint={activeField.value ? undefined : placeEditorText.inactiveHint}
        isOn={activeField.value}
        onChange={activeField.onChange}
      />
    </View>
  );
}
