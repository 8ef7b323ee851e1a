import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/Icon';
import { commonText } from '@/constants/text/common';

import { CalendarScreen } from '../(tabs)/calendar';
import { InfoScreen } from '../(tabs)/info';
import { MapScreen } from '../(tabs)/map';
import { OverviewScreen } from '../(tabs)/overview';
import { PlacesScreen } from '../(tabs)/places';
import { fontFamilies } from '../config/fonts';
import { useAppTheme } from '../config/theme';
import { usePlaces } from '../store/selectors';
import type { TabParamList } from './routes';

const TAB_BAR_HEIGHT = 56;

const TAB_ICONS: Record<keyof TabParamList, { focused: IconName; unfocused: IconName }> = {
  Overview: { focused: 'chart-box', unfocused: 'chart-box-outline' },
  Calendar: { focused: 'calendar-month', unfocused: 'calendar-month-outline' },
  Map: { focused: 'map', unfocused: 'map-outline' },
  Places: { focused: 'map-marker', unfocused: 'map-marker-outline' },
  Info: { focused: 'information', unfocused: 'information-outline' },
};

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const [initialRouteName] = useState<keyof TabParamList>(
    usePlaces().length > 0 ? 'Overview' : 'Places',
  );

  return (
    <Tabs.Navigator
      initialRouteName={initialRouteName}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: commonText.tabs[route.name],
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.tabBar, { height: TAB_BAR_HEIGHT + insets.bottom }],
        tabBarIcon: ({ focused, color }) => (
          <Icon
            name={TAB_ICONS[route.name][focused ? 'focused' : 'unfocused']}
            size={25}
            color={color}
          />
        ),
      })}
    >
      <Tabs.Screen name="Overview" component={OverviewScreen} />
      <Tabs.Screen name="Calendar" component={CalendarScreen} />
      <Tabs.Screen name="Map" component={MapScreen} />
      <Tabs.Screen name="Places" component={PlacesScreen} />
      <Tabs.Screen name="Info" component={InfoScreen} />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  tabBar: { borderTopWidth: 0, elevation: 0 },
  label: { fontFamily: fontFamilies.label, fontSize: 12, lineHeight: 16, fontWeight: '400' },
});
