/** Records each dialog's options. A test answers by calling their callback. */
export const DateTimePickerAndroid = { open: jest.fn(), dismiss: jest.fn() };

/** The iOS picker, as a host component of this name. */
export default 'DateTimePicker';
