import { styled } from 'styled-components/native';

// The closed drawer would widen a phone browser's viewport and displace dialogs.
// With `hidden` instead of `clip`, the root could still be scrolled sideways.
export const RootView = styled.View`
  flex: 1;
  overflow: clip;
`;
