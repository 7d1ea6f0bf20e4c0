import { fireEvent, screen } from '@testing-library/react-native';
import { settle } from './renderApp';

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

export async function fillFields(valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await settle(() => fireEvent.changeText(screen.getByLabelText(label), value));
  }
}
