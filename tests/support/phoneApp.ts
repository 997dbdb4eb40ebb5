import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

/** The whole app as iOS renders it, on whatever services the test file has mocked. */
export async function openOnPhone(initialUrl = '/') {
  renderRouter('src/app', { initialUrl });
  await screen.findByRole('button', { name: /^(Add person|Back|Save|Cancel)$/ }, { timeout: 20_000 });
}

export const pass = (milliseconds = 50) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

export async function press(name) {
  fireEvent.press(await screen.findByRole('button', { name }), { nativeEvent: {} });
  await pass();
}

export const field = (label) => screen.getByLabelText(label);

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await pass();
}
