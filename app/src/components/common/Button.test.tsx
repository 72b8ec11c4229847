import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from './Button';
import { IconButton } from './IconButton';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const tap = (name, timestamp, pageX = 100) =>
  fireEvent.press(screen.getByRole('button', { name }), {
    currentTarget: name,
    nativeEvent: { timestamp, pageX, pageY: 700 },
  });

test('a button ignores a second tap at once, and spins only if the work takes a while', async () => {
  let finish;
  const save = jest.fn(() => new Promise((resolve) => (finish = resolve)));
  render(<Button label="Save" onPress={save} />);
  const button = screen.getByRole('button', { name: 'Save' });

  tap('Save', 0);
  tap('Save', 1000);
  expect(save).toHaveBeenCalledTimes(1);
  expect(button).not.toBeBusy();
  act(() => jest.advanceTimersByTime(200));
  expect(button).toBeBusy();
  await act(async () => finish());
  expect(button).not.toBeBusy();
});

test.each([
  ['the same button', ['Skip', 10_000], ['Skip', 10_200], ['Skip']],
  ['what took its place', ['Skip', 20_000], ['Next', 20_200, 110], ['Skip']],
  ['an arrow again', ['Next', 30_000], ['Next', 30_200], ['Next', 'Next']],
  ['its neighbour', ['Skip', 40_000], ['Next', 40_200, 150], ['Skip', 'Next']],
  ['the same button, after a pause', ['Skip', 50_000], ['Skip', 50_500], ['Skip', 'Skip']],
])('a second tap on %s', (_, first, second, expected) => {
  const pressed = [];
  render(
    <>
      <Button label="Skip" onPress={() => pressed.push('Skip')} />
      <IconButton icon="chevron-forward" label="Next" onPress={() => pressed.push('Next')} />
    </>,
  );
  tap(...first);
  tap(...second);
  expect(pressed).toEqual(expected);
});
