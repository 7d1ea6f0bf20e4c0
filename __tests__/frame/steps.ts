import { fireEvent, screen } from '@testing-library/react-native';
import { beginSession } from '../../src/store/signIn';
import { sessionOf } from '../support/people';
import { renderApp, settle } from '../support/renderApp';
import { routes } from './sampleAreas';

export const open: typeof renderApp = (setting = {}) =>
  renderApp({
    ...setting,
    replies: [
      [routes.booking, ({ params }) => ({ text: `Slip ${params.id}` })],
      [routes.guide, { text: 'Three miles out' }],
      ...(setting.replies ?? []),
    ],
  });

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(
    screen.getByRole(role, { name: typeof name === 'string' ? new RegExp(`^${name}$`, 'i') : name }),
  );
  await settle();
}

export const signIn = (user) => settle(() => beginSession(sessionOf(user)));

export const sees = (text: string | RegExp) => screen.queryAllByText(text).length > 0;

export const everythingSaved = (app) => JSON.stringify([...app.device.savedData.values]);
