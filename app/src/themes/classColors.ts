/** A class stores `value`. Its translation key is `common.colors.<name>`. */
export const classColors = [
  { name: 'blue', value: '#0B5FFF' },
  { name: 'teal', value: '#06AFBC' },
  { name: 'green', value: '#22DB8D' },
  { name: 'amber', value: '#FFC228' },
  { name: 'orange', value: '#FF640D' },
  { name: 'purple', value: '#8B5CF6' },
] as const;
