// A browser moves the page for its keyboard by itself. The library's views do nothing
// there, but would run Reanimated on every screen and load it before Sign-in.
import { Fragment, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import type {
  KeyboardAvoidingViewProps,
  KeyboardAwareScrollViewProps,
  KeyboardStickyViewProps,
} from 'react-native-keyboard-controller';

export const KeyboardProvider = Fragment;

export function KeyboardAvoidingView(
  props: KeyboardAvoidingViewProps,
): ReactElement {
  return <View {...props} />;
}

export function KeyboardStickyView(
  props: KeyboardStickyViewProps,
): ReactElement {
  return <View {...props} />;
}

export function KeyboardAwareScrollView(
  props: KeyboardAwareScrollViewProps,
): ReactElement {
  return <ScrollView keyboardShouldPersistTaps="handled" {...props} />;
}
