import { Platform } from 'react-native';

import type { RootScreenProps } from '@/app/navigation/routes';
import { useServices } from '@/app/store/appContext';
import { PillButton } from '@/components/PillButton';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { commonText } from '@/constants/text/common';
import { helpText } from '@/constants/text/help';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { HelpTopic } from './HelpTopic';

export function HelpScreen({ navigation }: RootScreenProps<'Help'>) {
  const { locationAccess } = useServices();
  const [openSettings] = useAsyncAction(locationAccess.openAppSettings, commonText.actionFailed);
  const { topics } = helpText;
  const settingsButton = (
    <PillButton variant="outline" label={helpText.openSettings} onPress={openSettings} />
  );
  const calendarButton = (
    <PillButton
      variant="outline"
      label={helpText.openCalendar}
      onPress={() => navigation.popTo('Tabs', { screen: 'Calendar' })}
    />
  );

  return (
    <Screen title={helpText.title} onBack={navigation.goBack}>
      <ScrollContent>
        <HelpTopic {...topics.missedDay} icon="calendar-question" action={settingsButton} />
        <HelpTopic {...topics.fixDay} icon="calendar-edit" action={calendarButton} />
        <HelpTopic {...topics.counting} icon="tally-mark-5" />
        <HelpTopic {...topics.logLabels} icon="tag-outline" />
        <HelpTopic {...topics.moving} icon="home-switch-outline" />
        <HelpTopic
          {...topics.unusedApp}
          icon="sleep"
          action={Platform.OS === 'android' && settingsButton}
        />
        <HelpTopic {...topics.limits} icon="crosshairs-question" />
        <HelpTopic {...topics.newPhone} icon="cellphone-arrow-down" />
      </ScrollContent>
    </Screen>
  );
}
