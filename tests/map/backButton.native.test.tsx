import { render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { PlaceSheet } from '@/app/(tabs)/map/PlaceSheet';

let mockIsFocused = true;

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => mockIsFocused }));
jest.mock('@/components/Sheet', () => ({ Sheet: () => null }));

test('the Android back button closes the sheet only while its tab is focused', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const remove = jest.fn();
  const addListener = jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({ remove });
  const selectPlace = jest.fn();
  const createSheet = () => <PlaceSheet draft={{ name: 'Office' }} edit={{ selectPlace }} />;

  render(createSheet());
  const [, handleBackPress] = addListener.mock.lastCall;
  expect(handleBackPress()).toBe(true);
  expect(selectPlace).toHaveBeenCalledWith(null);

  mockIsFocused = false;
  screen.rerender(createSheet());
  expect(remove).toHaveBeenCalledTimes(1);
  expect(addListener).toHaveBeenCalledTimes(1);
});
