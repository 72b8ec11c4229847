import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Modal, Platform, View } from 'react-native';
import { FormSheet, Sheet } from '.';
import { toast, ToastHost } from '../common';

jest.useFakeTimers();

const isIos = Platform.OS === 'ios';
const modals = () => screen.UNSAFE_queryAllByType(Modal);
const wait = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));
const press = (name) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name }), { nativeEvent: {} }));

beforeEach(() => wait(1000));

test('Back asks before typed text is lost, and on iOS the question is no second Modal', async () => {
  const onClose = jest.fn();
  render(
    <FormSheet title="New route" submitLabel="Create" form={{ dirty: true }} onClose={onClose} />,
  );
  fireEvent(modals()[0], 'requestClose');
  expect(screen.getByText('Discard what you entered?')).toBeOnTheScreen();
  expect(modals()).toHaveLength(isIos ? 1 : 2);
  expect(onClose).not.toHaveBeenCalled();
  await press('Discard');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('on iOS a sheet that replaces another waits until that one has gone', async () => {
  render(<Sheet key="menu" title="Menu" />, { wrapper: View });
  screen.rerender(<Sheet key="export" title="Export" />);
  expect(modals()).toHaveLength(isIos ? 0 : 1);
  await wait(200);
  expect(within(modals()[0]).getByText('Export')).toBeOnTheScreen();
});

test('a toast shows above an open sheet, outlasts it, and still leaves on time', async () => {
  const page = (isOpen) => (
    <>
      <ToastHost />
      {isOpen && <Sheet title="Menu" />}
    </>
  );
  render(page(false), { wrapper: View });
  screen.rerender(page(true));
  act(() => toast.success('Saved'));
  expect(within(modals()[0]).getByText('Saved')).toBeOnTheScreen();
  await wait(2000);
  screen.rerender(page(false));
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  await wait(1500);
  expect(screen.queryByText('Saved')).toBeNull();
});
