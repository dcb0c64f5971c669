import {
  AccessibilityInfo,
  TextInput,
  type HostInstance,
  type ScrollView,
} from 'react-native';

/** The height, in points, of a field's label, which stays visible above the input. */
const LABEL_CLEARANCE = 32;

/** Moves the cursor of VoiceOver or TalkBack. React Native's `focus` method works only on text inputs. */
export function moveFocus(view: HostInstance): void {
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}

/** Moves focus to a screen's heading, unless one of its inputs has taken it. */
export function focusHeading(heading: HostInstance): void {
  if (!TextInput.State.currentlyFocusedInput()) moveFocus(heading);
}

export function scrollToView(
  view: HostInstance,
  scrollView: ScrollView | null,
): void {
  const viewport = scrollView?.getNativeScrollRef();
  if (!viewport) return;
  // `measureLayout` ignores the scroll offset, so `y` is a position in the content.
  view.measureLayout(viewport, (_x, y) =>
    scrollView?.scrollTo({
      y: Math.max(0, y - LABEL_CLEARANCE),
      animated: false,
    }),
  );
}
