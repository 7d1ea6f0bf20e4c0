import { fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Dimensions, Keyboard, Platform, ScrollView, TextInput } from 'react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';
import { ActionButton } from '../../src/ui/ActionButton';
import { Sheet } from '../../src/ui/Sheet';
import { TextField } from '../../src/ui/TextField';
import { show } from './show';

const PORTRAIT = { width: 390, height: 844 };
const LANDSCAPE = { width: 844, height: 390 };

function setKeyboardHeight(height, windowSize = PORTRAIT) {
  const isVisible = height > 0;
  Dimensions.set({ window: { ...windowSize, scale: 2, fontScale: 1 } });
  KeyboardController.isVisible.mockReturnValue(isVisible);
  useKeyboardState.mockImplementation((selector) => selector({ isVisible, height }));
}

function NoteForm({ autoFocus = false }) {
  const { control } = useForm({ defaultValues: { note: '' } });
  return (
    <Sheet title="Add a note" onClose={jest.fn()} footer={<ActionButton label="Save" onPress={jest.fn()} />}>
      <TextField control={control} name="note" label="Note" autoFocus={autoFocus} />
    </Sheet>
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  setKeyboardHeight(0);
});

test('opening a sheet dismisses the keyboard', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await show(<NoteForm />);
  expect(dismiss).toHaveBeenCalledTimes(1);
});

test('a sheet shortened by the keyboard scrolls the focused input into view', async () => {
  const [inputTop, inputHeight, viewportHeight] = [400, 50, 200];
  await show(<NoteForm />);
  setKeyboardHeight(336);
  TextInput.State = {
    currentlyFocusedInput: () => ({
      measureLayout: (_, callback) => callback(0, inputTop, 300, inputHeight),
    }),
  };
  fireEvent(screen.getByLabelText('Note'), 'layout', { nativeEvent: { layout: { height: viewportHeight } } });
  const [{ y: offset }] = ScrollView.prototype.scrollTo.mock.lastCall;
  expect(offset).toBeLessThanOrEqual(inputTop);
  expect(offset + viewportHeight).toBeGreaterThanOrEqual(inputTop + inputHeight);
});

test('a sheet keeps its footer above the keyboard in portrait', async () => {
  setKeyboardHeight(336);
  await show(<NoteForm />);
  expect(screen.getByRole('button', { name: 'Save' })).toBeVisible();
});

test('a sheet hides its footer while typing in landscape', async () => {
  setKeyboardHeight(209, LANDSCAPE);
  await show(<NoteForm />);
  expect(screen.getByLabelText('Note')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('a page hides its header while typing in landscape', async () => {
  setKeyboardHeight(209, LANDSCAPE);
  await show(null);
  expect(screen.getByText('Shown', { includeHiddenElements: true })).not.toBeVisible();
});

test('autoFocus is native on iOS and a deferred focus call on Android', async () => {
  await show(<NoteForm autoFocus />);
  expect(screen.getByLabelText('Note').props.autoFocus).toBe(Platform.OS === 'ios');
  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
