import { styled } from 'styled-components/native';
import type { Theme } from '@/themes';

interface InputFrameProps {
  $focused?: boolean;
  $invalid?: boolean;
  $disabled?: boolean;
  $pill?: boolean;
}

function getBorderWidth({ $focused, $invalid }: InputFrameProps): number {
  return $focused || $invalid ? 2 : 1;
}

function getBorderColor({
  theme,
  $focused,
  $invalid,
}: InputFrameProps & { theme: Theme }): string {
  if ($invalid) return theme.tones.error.text;
  return $focused ? theme.tones.primary.fill : theme.colors.fieldBorder;
}

/** Padding offsets the border width, so content does not shift on focus. An invalid frame shows focus as an outline. */
export const InputFrame = styled.View<InputFrameProps>`
  flex-direction: row;
  align-items: center;
  min-height: ${({ theme }) => theme.sizes.field}px;
  padding: ${props => 2 - getBorderWidth(props)}px;
  border: ${getBorderWidth}px solid ${getBorderColor};
  border-radius: ${({ theme, $pill }) => ($pill ? theme.radii.pill : theme.radii.field)}px;
  background-color: ${({ theme, $disabled }) => ($disabled ? theme.colors.subtle : theme.colors.card)};
  ${({ theme, $focused, $invalid }) => $focused && $invalid && `outline-style: solid; outline-width: 2px; outline-offset: 1px; outline-color: ${theme.colors.heading};`}
`;

/** Has no outline of its own, because InputFrame indicates focus. */
export const FramedTextInput = styled.TextInput.attrs(({ theme }) => ({
  placeholderTextColor: theme.colors.secondary,
  keyboardAppearance: theme.scheme,
}))`
  flex: 1;
  align-self: stretch;
  min-width: 0px;
  padding: 12px 14px;
  outline-style: solid;
  outline-width: 0px;
  font-family: '${({ theme }) => theme.typography.body.fontFamily}';
  font-size: ${({ theme }) => theme.typography.body.fontSize}px;
  color: ${({ theme }) => theme.colors.heading};
`;
