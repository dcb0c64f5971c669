import { styled } from 'styled-components/native';

/** The dark surface behind a photo or video. Its size is fixed, so that loading shifts no layout. */
export const MediaFrame = styled.View<{ $fill: boolean }>`
  overflow: hidden;
  width: 100%;
  border-radius: ${({ theme }) => theme.radii.media}px;
  background-color: ${({ theme }) => theme.colors.media};
  ${({ $fill }) => ($fill ? 'flex: 1;' : 'aspect-ratio: 1.333;')}
`;
