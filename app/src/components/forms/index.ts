export { FormCheckbox } from './FormCheckbox';
export { FormChipGroup } from './FormChipGroup';
export { FormColorPicker } from './FormColorPicker';
export { FormDateTimeField } from './FormDateTimeField';
export { FormPasswordField } from './FormPasswordField';
export { FormSwitch } from './FormSwitch';
export { FormTextField } from './FormTextField';
