import { fireEventAsync, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo, ScrollView, TextInput, View } from 'react-native';
import {
  FormChipGroup,
  FormDateTimeField,
  FormSwitch,
  FormTextField,
} from '@/components/forms';
import { Screen } from '@/components/layouts/Screen';
import { Button } from '@/components/ui';
import { renderWithProviders } from './renderWithProviders';

const message = 'Enter a score from 0 to 10';

function InvalidForm({ field: FormField, ...fieldProps }) {
  const { control, handleSubmit } = useForm({
    defaultValues: { score: '' },
    resolver: () => ({
      values: {},
      errors: { score: { type: 'max', message } },
    }),
  });
  return (
    <Screen>
      <FormField {...fieldProps} control={control} name="score" label="Score" />
      <Button label="Save" onPress={handleSubmit(jest.fn())} />
    </Screen>
  );
}

function pressSave() {
  return fireEventAsync.press(screen.getByRole('button', { name: 'Save' }));
}

beforeEach(() => jest.clearAllMocks());

describe('an invalid text field', () => {
  beforeEach(async () => {
    await renderWithProviders(<InvalidForm field={FormTextField} />);
    await fireEventAsync.changeText(screen.getByLabelText('Score'), '12');
    await pressSave();
  });

  test('shows its error and keeps its text', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(screen.getByLabelText('Score')).toHaveDisplayValue('12');
  });

  test('takes focus', () => {
    expect(TextInput.prototype.focus).toHaveBeenCalled();
  });
});

describe.each([
  [
    'chip group',
    { field: FormChipGroup, options: [{ value: 1, label: 'One' }] },
  ],
  ['date field', { field: FormDateTimeField }],
  ['switch', { field: FormSwitch }],
])('an invalid %s', (_name, formProps) => {
  beforeEach(async () => {
    ScrollView.prototype.getNativeScrollRef.mockReturnValue({});
    View.prototype.measureLayout.mockImplementation((_viewport, onSuccess) =>
      onSuccess(16, 900),
    );
    await renderWithProviders(<InvalidForm {...formProps} />);
    await pressSave();
  });

  test('scrolls into view with its label', () => {
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({
      y: 868,
      animated: false,
    });
  });

  test('takes the screen reader, which reads its error', () => {
    const [view] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
    expect(view.props.accessibilityHint).toContain(message);
  });
});
