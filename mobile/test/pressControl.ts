/** Presses a control as a user finds it: by role and accessible name. */
import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from './launchApp';

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}
