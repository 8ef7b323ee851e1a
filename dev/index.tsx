import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';

import { automation } from './simulator/automation';
import { Simulator } from './simulator/Simulator';

// On by default on a phone. Without it, inactive tabs stay focusable in a browser.
enableScreens();
Object.assign(window, { daymark: automation });
registerRootComponent(Simulator);
