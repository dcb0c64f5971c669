import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type LayoutRectangle, type ViewStyle } from 'react-native';
import { styled } from 'styled-components/native';

interface AspectFrameProps {
  /** Width divided by height. Without it, `children` fill the parent. */
  aspectRatio: number | undefined;
  children: ReactNode;
}

const Bounds = styled.View`
  position: absolute;
  align-items: center;
  justify-content: center;
  width: 100%;
  height: 100%;
`;

/** Fits a camera's whole picture into the parent. A cropped viewfinder would hide children who are in the shot. */
export function AspectFrame({
  aspectRatio,
  children,
}: AspectFrameProps): ReactElement {
  const [bounds, setBounds] = useState<LayoutRectangle>();
  const size: ViewStyle =
    bounds && aspectRatio
      ? {
          width: Math.min(bounds.width, bounds.height * aspectRatio),
          aspectRatio,
        }
      : { width: '100%', height: '100%' };
  return (
    <Bounds onLayout={event => setBounds(event.nativeEvent.layout)}>
      <View style={size}>{children}</View>
    </Bounds>
  );
}
