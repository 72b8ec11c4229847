import { render, screen, userEvent } from '@testing-library/react-native';
import { SignOutButton } from './SignOutButton';

test.each([
  [0, []],
  [1, ['1 change has not been sent']],
  [2, ['2 changes have not been sent']],
])('with %i pending, signing out asks first and warns %j', async (pendingCount, warnings) => {
  const onSignOut = jest.fn();
  render(<SignOutButton pendingCount={pendingCount} onSignOut={onSignOut} />);
  await userEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  expect(screen.getByText('Sign out?')).toBeOnTheScreen();
  expect(screen.queryAllByText(/not been sent/).map(({ props }) => props.children)).toEqual(
    warnings,
  );
  expect(onSignOut).not.toHaveBeenCalled();
});
