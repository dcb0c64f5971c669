export { FocusTarget } from './FocusTarget';
export { FormChipGroup } from './FormChipGroup';
export { FormColorPicker } from './FormColorPicker';
export { FormDateTimeField } from './FormDateTimeField';
export { FormPasswordField } from './FormPasswordField';
export { FormTextField } from './FormTextField';
export { FormSwitch } from './FormSwitch';
