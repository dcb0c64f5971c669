import { fireEventAsync, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { TextInput } from 'react-native';
import { FormTextField } from '@/components/forms';
import { Button } from '@/components/ui';
import { renderWithProviders } from './renderWithProviders';

const message = 'Enter a score from 0 to 10';

function InvalidScoreForm() {
  const { control, handleSubmit } = useForm({
    defaultValues: { score: '' },
    resolver: () => ({
      values: {},
      errors: { score: { type: 'max', message } },
    }),
  });
  return (
    <>
      <FormTextField control={control} name="score" label="Score" />
      <Button label="Save" onPress={handleSubmit(jest.fn())} />
    </>
  );
}

beforeEach(async () => {
  TextInput.prototype.focus.mockClear();
  await renderWithProviders(<InvalidScoreForm />);
  await fireEventAsync.changeText(screen.getByLabelText('Score'), '12');
  await fireEventAsync.press(screen.getByRole('button', { name: 'Save' }));
});

test('an invalid field shows its error and keeps its text', () => {
  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(screen.getByLabelText('Score')).toHaveDisplayValue('12');
});

test('an invalid field takes focus', () => {
  expect(TextInput.prototype.focus).toHaveBeenCalled();
});
