export const crash = {
  screenTitle: 'This screen stopped working',
  appTitle: 'Noticebook stopped working',
  message: 'Everything you saved or captured is safe on this device.',
  unsavedMessage:
    'Everything you saved is safe. Try again to get back what you were typing.',
  reopen: 'Reopen Noticebook',
};
