import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

export const fontFamilies = {
  heading: 'PlusJakartaSans-Bold',
  body: 'Figtree-Regular',
  label: 'Figtree-SemiBold',
};

/** Each weight is imported from its own subpath; a package root would bundle all of them. */
export const fontAssets = {
  [fontFamilies.heading]: PlusJakartaSans_700Bold,
  [fontFamilies.body]: Figtree_400Regular,
  [fontFamilies.label]: Figtree_600SemiBold,
  ...MaterialCommunityIcons.font,
};
