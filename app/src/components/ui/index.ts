export { ActionMenu, type MenuAction } from './controls/ActionMenu';
export { Avatar } from './content/Avatar';
export { Badge } from './content/Badge';
export { BrandMark } from './content/BrandMark';
export { Button, type Action } from './controls/Button';
export { Card } from './content/Card';
export { Chip } from './controls/Chip';
export {
  ChipGroup,
  ChipRow,
  type ChipGroupProps,
  type ChipOption,
} from './inputs/ChipGroup';
export { ColorPicker, type ColorPickerProps } from './inputs/ColorPicker';
export { Concealable, ConcealmentContext } from './overlays/Concealable';
export {
  ConfirmProvider,
  useConfirm,
  type ConfirmOptions,
} from './overlays/ConfirmProvider';
export { DateTimeField } from './inputs/DateTimeField';
export type { DateTimeFieldProps } from './inputs/dateTimeValue';
export { Dialog } from './overlays/Dialog';
export { EmptyState } from './feedback/EmptyState';
export { Field, FieldError, useFieldDescription } from './inputs/Field';
export { FloatingButton } from './controls/FloatingButton';
export { Icon, type IconName } from './content/Icon';
export { IconButton } from './controls/IconButton';
export {
  hasCommandKey,
  hasHardwareKeyboard,
  useKeyboardShortcuts,
} from './keyboard/keyboard';
export { ListRow } from './content/ListRow';
export { LoadingState } from './feedback/LoadingState';
export { Notice } from './feedback/Notice';
export { ProgressBar, ProgressRing } from './feedback/Progress';
export { scaleWithText } from './content/scaleWithText';
export { SearchField } from './inputs/SearchField';
export {
  CheckboxRow,
  RadioRow,
  SwitchRow,
  type ToggleRowProps,
} from './inputs/SelectionRow';
export { StatusDisc } from './content/StatusDisc';
export { StatusStrip } from './feedback/StatusStrip';
export { TabBar } from './controls/TabBar';
export { TextField, type TextFieldProps } from './inputs/TextField';
export type { ToastOptions } from './overlays/ToastCard';
export {
  ToastProvider,
  useDismissToast,
  useToast,
} from './overlays/ToastProvider';
export { Touchable } from './controls/Touchable';
export { UiProvider } from './UiProvider';
export { useAnnouncement } from './accessibility/useAnnouncement';
