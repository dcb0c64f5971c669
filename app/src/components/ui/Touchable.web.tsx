import type { KeyboardEvent, ReactElement } from 'react';
import { Pressable } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { TouchableProps } from './touchableProps';

const ARROW_KEY_OFFSETS: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

/** Focuses and selects the tab or radio `offset` positions from `element`. */
function selectSibling(element: Element, offset: number): void {
  const group = element.closest('[role=tablist], [role=radiogroup]');
  if (!group) return;
  const siblings = Array.from(
    group.querySelectorAll<HTMLElement>(
      ':is([role=tab], [role=radio]):not([aria-disabled=true])',
    ),
  );
  const index = siblings.findIndex(sibling => sibling === element);
  const target = siblings.at((index + offset) % siblings.length);
  target?.focus();
  target?.click();
}

/** Base of every control. Press feedback is a CSS transition. */
export function Touchable({
  role = 'button',
  onPress,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const { motion } = useTheme();
  const baseStyle = {
    outlineOffset: 2,
    transitionProperty: 'transform',
    transitionDuration: `${motion.durationMs}ms`,
  };
  const pressedStyle = {
    opacity: motion.pressOpacity,
    transform: [{ scale: motion.pressScale }],
  };

  // react-native-web handles Enter for every role, but Space only for buttons.
  function handleKeyDown(event: KeyboardEvent): void {
    const offset = ARROW_KEY_OFFSETS[event.key];
    if (event.key === ' ' && role !== 'button') {
      event.preventDefault();
      if (!event.repeat && !pressableProps.disabled) onPress?.();
    } else if (offset && (role === 'tab' || role === 'radio')) {
      event.preventDefault();
      selectSibling(event.currentTarget, offset);
    }
  }
  const domProps = { onKeyDown: handleKeyDown };

  return (
    <Pressable
      {...pressableProps}
      {...domProps}
      role={role}
      onPress={() => onPress?.()}
      style={({ pressed }) => [baseStyle, style, pressed && pressedStyle]}
    />
  );
}
