import { typedDollars } from '@eight-bells/contract/input/amount';
import { paragraph } from '@eight-bells/contract/input/text';
import { zodResolver } from '@hookform/resolvers/zod';
import { fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import { z } from 'zod';
import { ActionButton } from '../../src/ui/ActionButton';
import { CheckField } from '../../src/ui/CheckField';
import { DayField } from '../../src/ui/DayField';
import { PickField } from '../../src/ui/PickField';
import { TextField } from '../../src/ui/TextField';
import { TimeField } from '../../src/ui/TimeField';
import { useLeaveGuard } from '../../src/ui/useLeaveGuard';
import { press, show } from './show';

async function showField(Field, { schema = z.unknown(), start = '', ...props } = {}) {
  const saved = jest.fn();
  function Form() {
    const { control, handleSubmit, formState } = useForm({
      resolver: zodResolver(z.object({ answer: schema })),
      defaultValues: { answer: start },
    });
    const allowLeaving = useLeaveGuard(formState.isDirty);
    const save = handleSubmit(({ answer }) => {
      saved(answer);
      allowLeaving();
    });
    return (
      <>
        <Field control={control} name="answer" label="Answer" {...props} />
        <ActionButton label="Save" onPress={save} />
      </>
    );
  }
  await show(<Form />);
  return saved;
}

const type = (text) => fireEvent.changeText(screen.getByLabelText('Answer'), text);

test('a refused amount is explained and spoken, and a corrected one is saved as cents', async () => {
  const saved = await showField(TextField, { schema: typedDollars, preset: 'money' });
  type('1.250,00');
  await press('Save');
  expect(await screen.findByRole('alert')).toHaveTextContent(/Write the amount like/);
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    expect.stringMatching(/^Answer: Write/),
    { queue: true },
  );
  expect(screen.getByLabelText('Answer')).toHaveDisplayValue('1.250,00');

  type('$1,250');
  await press('Save');
  expect(saved.mock.calls).toEqual([[125_000]]);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('the counter agrees with the schema about emoji and stray spaces', async () => {
  const saved = await showField(TextField, { schema: paragraph(3), preset: 'multiline', limit: 3 });
  type('🌹🌹🌹 ');
  expect(screen.getByText('3 of 3')).toBeOnTheScreen();
  await press('Save');
  expect(saved).toHaveBeenCalledWith('🌹🌹🌹');
});

test('a password is hidden until it is asked for', async () => {
  await showField(TextField, { preset: 'password' });
  expect(screen.getByLabelText('Answer')).toHaveProp('secureTextEntry', true);
  await press('Show password');
  expect(screen.getByLabelText('Answer')).toHaveProp('secureTextEntry', false);
});

test('the calendar offers only the days and months that can be had', async () => {
  const saved = await showField(DayField, {
    min: '2096-01-31',
    max: '2096-02-29',
    isDisabled: (day) => day === '2096-02-14',
  });
  await press('Answer: Choose a date');
  expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
  expect(screen.getByLabelText(/January 30, 2096, not available/)).toBeDisabled();
  expect(screen.getByLabelText(/January 31, 2096/)).toBeEnabled();

  await press('Next month');
  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  expect(screen.getByLabelText(/February 14/)).toBeDisabled();
  await press('Wednesday, February 29, 2096');
  await press('Save');
  expect(saved).toHaveBeenCalledWith('2096-02-29');
});

test.each([
  ['12', 'AM', '00:30'],
  ['12', 'PM', '12:30'],
  ['1', 'PM', '13:30'],
])('half past %s %s is saved as %s', async (hour, half, time) => {
  const saved = await showField(TimeField);
  await press('Answer: Choose a time');
  for (const key of [hour, ':30', half]) await press(key, 'radio');
  await press('Done');
  expect(screen.getByLabelText(`Answer: ${hour}:30 ${half}`)).toBeOnTheScreen();
  await press('Save');
  expect(saved).toHaveBeenCalledWith(time);
});

test('an option picked in a sheet is saved by its value', async () => {
  const saved = await showField(PickField, { options: [{ value: 120, label: '2 hours' }] });
  await press('Answer: Choose');
  await press('2 hours', 'radio');
  await press('Save');
  expect(saved).toHaveBeenCalledWith(120);
});

test('going back asks before it drops what was typed', async () => {
  await showField(TextField);
  type('Roses');
  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Answer')).toHaveDisplayValue('Roses');
  await press('Back');
  await press('Discard');
  expect(await screen.findByRole('heading', { name: 'Home' })).toBeOnTheScreen();
});

test('going back asks nothing once the form is saved', async () => {
  const saved = await showField(CheckField, { start: false });
  await press('Answer', 'checkbox');
  await press('Save');
  expect(saved).toHaveBeenCalledWith(true);
  await press('Back');
  expect(await screen.findByRole('heading', { name: 'Home' })).toBeOnTheScreen();
});
