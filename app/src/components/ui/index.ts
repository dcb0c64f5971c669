export { ActionMenu, type MenuAction } from './ActionMenu';
export { Avatar } from './Avatar';
export { Badge } from './Badge';
export { BrandMark } from './BrandMark';
export { Button, type Action } from './Button';
export { Card } from './Card';
export { Chip } from './Chip';
export {
  ChipGroup,
  ChipRow,
  type ChipGroupProps,
  type ChipOption,
} from './ChipGroup';
export { ColorPicker, type ColorPickerProps } from './ColorPicker';
export { Concealable, ConcealmentContext } from './Concealable';
export {
  ConfirmProvider,
  useConfirm,
  type ConfirmOptions,
} from './ConfirmProvider';
export { DateTimeField } from './DateTimeField';
export type { DateTimeFieldProps } from './dateTimeValue';
export { Dialog } from './Dialog';
export { EmptyState } from './EmptyState';
export { Field, FieldError, useFieldDescription } from './Field';
export { FloatingButton } from './FloatingButton';
export { Icon, type IconName } from './Icon';
export { IconButton } from './IconButton';
export {
  hasCommandKey,
  hasHardwareKeyboard,
  useKeyboardShortcuts,
} from './keyboard';
export { ListRow } from './ListRow';
export { LoadingState } from './LoadingState';
export { Notice } from './Notice';
export { ProgressBar, ProgressRing } from './Progress';
export { scaleWithText } from './scaleWithText';
export { SearchField } from './SearchField';
export {
  CheckboxRow,
  RadioRow,
  SwitchRow,
  type ToggleRowProps,
} from './SelectionRow';
export { StatusDisc } from './StatusDisc';
export { StatusStrip } from './StatusStrip';
export { TabBar } from './TabBar';
export { TextField, type TextFieldProps } from './TextField';
export type { ToastOptions } from './ToastCard';
export { ToastProvider, useDismissToast, useToast } from './ToastProvider';
export { Touchable } from './Touchable';
export { UiProvider } from './UiProvider';
export { useAnnouncement } from './useAnnouncement';
