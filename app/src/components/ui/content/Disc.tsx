import { styled } from 'styled-components/native';

/** A filled circle that centers its content. */
export const Disc = styled.View<{ $diameter: number; $color: string }>`
  align-items: center;
  justify-content: center;
  width: ${({ $diameter }) => $diameter}px;
  height: ${({ $diameter }) => $diameter}px;
  border-radius: ${({ theme }) => theme.radii.pill}px;
  background-color: ${({ $color }) => $color};
`;
