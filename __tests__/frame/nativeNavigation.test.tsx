import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { confirm } from '../../src/ui/confirm';
import { FAMILY } from '../support/people';
import { settle } from '../support/renderApp';
import { open, sees, signIn } from './steps';

jest.mock('../../src/navigation/allAreas', () => jest.requireActual('./sampleAreas'));
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

test('a launch link that takes a second to resolve is opened', async () => {
  Linking.getInitialURL.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, 1000, 'eightbells://guides/CA')),
  );
  const app = await open();
  await app.wait(1000);
  await settle();
  expect(sees('Three miles out')).toBe(true);
});

test('a reminder that launches the app opens its booking after sign-in', async () => {
  function onOpened(listener) {
    listener('/bookings/7');
    return jest.fn();
  }
  await open({ device: { reminders: { onOpened } } });
  await signIn(FAMILY);
  expect(sees('Slip 7')).toBe(true);
});

test('a link cancels a pending confirmation', async () => {
  const app = await open();
  const onResolved = jest.fn();
  await settle(() => void confirm({ title: 'Delete?', confirmLabel: 'Delete' }).then(onResolved));
  await app.openLink('/guides/CA');
  await app.wait(500);
  expect(onResolved).toHaveBeenCalledWith(false);
});

test.each([
  [false, 'default'],
  [true, 'none'],
])('with reduced motion %s, the stack animation is "%s"', async (isMotionReduced, stackAnimation) => {
  useReducedMotion.mockReturnValue(isMotionReduced);
  await open();
  expect(screen.UNSAFE_queryAllByProps({ stackAnimation })).not.toHaveLength(0);
});
