import { act, fireEvent, screen } from 'expo-router/testing-library';
import type { Role } from 'react-native';

/** react-query delivers its results from a timer. */
const QUERY_DELIVERY_MS = 10;

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(role: Role, name: string | RegExp) {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
  await advanceTime(QUERY_DELIVERY_MS);
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function typeText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(input, text));
}
