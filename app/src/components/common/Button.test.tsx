import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from './Button';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a button ignores a second tap at once, and spins only if the work takes a while', async () => {
  let finish;
  const save = jest.fn(() => new Promise((resolve) => (finish = resolve)));
  render(<Button label="Save" onPress={save} />);
  const button = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(button);
  fireEvent.press(button);
  expect(save).toHaveBeenCalledTimes(1);
  expect(button).not.toBeBusy();
  act(() => jest.advanceTimersByTime(200));
  expect(button).toBeBusy();
  await act(async () => finish());
  expect(button).not.toBeBusy();
});
