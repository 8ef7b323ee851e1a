import { configure, fireEventAsync, screen } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 30_000 });

export async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}
