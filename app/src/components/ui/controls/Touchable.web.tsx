import type { KeyboardEvent, ReactElement } from 'react';
import { Pressable } from 'react-native';
import { useTheme } from 'styled-components/native';
import { navigateOptions } from '../accessibility/arrowNavigation.web';
import type { TouchableProps } from './touchableProps';

/** Browsers do not scroll sideways to a focused control that is partly visible. */
function revealAfterTab({ key, currentTarget }: KeyboardEvent): void {
  if (key === 'Tab')
    currentTarget.scrollIntoView({ block: 'nearest', inline: 'center' });
}

/** Base of every control. Press feedback is a CSS transition. */
export function Touchable({
  role = 'button',
  onPress,
  isTabStop = true,
  isCurrent,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const { motion } = useTheme();
  const transitionStyle = {
    transitionProperty: 'transform',
    transitionDuration: `${motion.durationMs}ms`,
  };
  const pressedStyle = {
    opacity: motion.pressOpacity,
    transform: [{ scale: motion.pressScale }],
  };

  // react-native-web handles Enter for every role, but Space only for buttons.
  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key === ' ' && role !== 'button') {
      event.preventDefault();
      if (!event.repeat && !pressableProps.disabled) onPress?.();
    } else if (role === 'tab' || role === 'radio') {
      navigateOptions(event);
    }
  }
  const domProps = {
    'aria-current': isCurrent || undefined,
    onKeyDown: handleKeyDown,
    onKeyUp: revealAfterTab,
  };

  return (
    <Pressable
      {...pressableProps}
      {...domProps}
      role={role}
      tabIndex={isTabStop ? undefined : -1}
      onPress={() => onPress?.()}
      style={({ pressed }) => [
        style,
        { ...transitionStyle, ...(pressed && pressedStyle) },
      ]}
    />
  );
}
