import { zodResolver } from '@hookform/resolvers/zod';
import { act, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import { z } from 'zod';
import { create } from 'zustand';
import { ActionButton } from '../../src/ui/ActionButton';
import { DayField } from '../../src/ui/DayField';
import { Spinner } from '../../src/ui/Spinner';
import { StatusPanel } from '../../src/ui/StatusPanel';
import { TextField } from '../../src/ui/TextField';
import { press, pushScreen, show, wait } from './show';

const listAnnouncements = () =>
  AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);

const getFocusedProps = () => AccessibilityInfo.sendAccessibilityEvent.mock.lastCall[0].props;

function RequiredFields({ Field }) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ first: z.string().min(1), second: z.string().min(1) })),
    defaultValues: { first: '', second: '' },
  });
  return (
    <>
      <Field control={control} name="first" label="First" />
      <Field control={control} name="second" label="Second" />
      <ActionButton label="Save" onPress={handleSubmit(jest.fn())} />
    </>
  );
}

async function submitEmptyFields(Field) {
  await show(<RequiredFields Field={Field} />);
  await press('Save');
  await wait(10);
}

beforeEach(() => jest.clearAllMocks());

test('the first invalid text field takes the screen reader focus', async () => {
  await submitEmptyFields(TextField);
  expect(getFocusedProps()['aria-label']).toBe('First');
});

test('the label of the first invalid picker field takes the screen reader focus', async () => {
  await submitEmptyFields(DayField);
  expect(getFocusedProps().children).toBe('First');
});

test('an alert panel is announced once', async () => {
  await show(<StatusPanel role="alert" tone="danger" title="Not sent" body="Try again." />);
  expect(listAnnouncements()).toEqual(['Not sent. Try again.']);
});

test('an alert on a covered screen is announced only when the screen is focused again', async () => {
  const useErrorText = create(() => ({ text: '' }));
  const ErrorPanel = () => <StatusPanel role="alert" tone="danger" body={useErrorText().text} />;
  await show(<ErrorPanel />);
  await pushScreen();
  act(() => useErrorText.setState({ text: 'Not loaded' }));
  expect(listAnnouncements()).toEqual([]);
  await press('Back');
  expect(listAnnouncements()).toEqual(['Not loaded']);
});

test('the spinner is labeled on a View, which converts aria-label for the native side', async () => {
  await show(<Spinner />);
  expect(screen.getByRole('progressbar', { name: /Loading/ }).type).toBe('View');
});
