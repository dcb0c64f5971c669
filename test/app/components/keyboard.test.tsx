import { fireEventAsync, screen, within } from '@testing-library/react-native';
import { Keyboard, ScrollView } from 'react-native';
import { Screen } from '@/components/layouts/Screen';
import { Button, Dialog, TextField } from '@/components/ui';
import { lightTheme } from '@/themes';
import { setWindowSize } from '../../support/app/doubles/window';
import { renderWithProviders } from './renderWithProviders';

const FOOTER_HEIGHT = 77;
const LANDSCAPE_WINDOW = { width: 667, height: 375 };

const saveButton = <Button label="Save" onPress={jest.fn()} />;

// The window and keyboard heights of an iPhone SE.
test.each([
  ['portrait', { width: 375, height: 667 }, 260],
  ['landscape', LANDSCAPE_WINDOW, 200],
])(
  'a focused field fits between the header and the keyboard in %s',
  async (_orientation, windowSize, keyboardHeight) => {
    setWindowSize(windowSize);
    await renderWithProviders(<Screen title="Class" footer={saveButton} />);
    await fireEventAsync(screen.getByText('Save'), 'layout', {
      nativeEvent: { layout: { height: FOOTER_HEIGHT } },
    });
    // KeyboardAwareScrollView scrolls the field's bottom edge to `bottomOffset` above the keyboard.
    const { bottomOffset } = screen.UNSAFE_getByType(ScrollView).props;
    const fieldBottom = windowSize.height - keyboardHeight - bottomOffset;
    const { field, header } = lightTheme.sizes;
    expect(fieldBottom - field).toBeGreaterThanOrEqual(header);
  },
);

test('a dialog closes the keyboard of the field that it covers', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await renderWithProviders(
    <Dialog visible title="Class" onClose={jest.fn()} />,
  );
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('a dialog’s buttons scroll with its fields in landscape', async () => {
  setWindowSize(LANDSCAPE_WINDOW);
  await renderWithProviders(
    <Dialog visible title="Rename" footer={saveButton} onClose={jest.fn()} />,
  );
  const content = within(screen.UNSAFE_getByType(ScrollView));
  expect(content.getByText('Save')).toBeOnTheScreen();
});

test.each([
  [{ inputMode: 'numeric' }, 'Listo'],
  [{ inputMode: 'decimal', enterKeyHint: 'next' }, 'Siguiente'],
])(
  'the iOS number pad for %j has a translated button',
  async (inputProps, expectedLabel) => {
    await renderWithProviders(<TextField label="Nota" {...inputProps} />, 'es');
    expect(screen.getByLabelText('Nota')).toHaveProp(
      'inputAccessoryViewButtonLabel',
      expectedLabel,
    );
  },
);
