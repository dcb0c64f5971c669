import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import clamp from 'lodash/clamp';
import { useRef, type ReactElement } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  fitContainer,
  ResumableZoom,
  type ResumableZoomRefType,
  type Vector,
} from 'react-native-zoom-toolkit';
import { styled, useTheme } from 'styled-components/native';
import { IconButton, useKeyboardShortcuts } from '@/components/ui';
import { ModalLayer } from '@/components/ui/overlays/ModalLayer';
import { useTranslation } from '@/locales/useTranslation';
import { useWheelZoom } from './wheelZoom';

const MAX_SCALE = 4;
const BUTTON_ZOOM_FACTOR = 2;
const CENTER = { x: 0, y: 0 };
/** How far an arrow key moves a zoomed photo, in points. */
const PAN_STEP = 160;

const Controls = styled.View`
  position: absolute;
  align-self: center;
  flex-direction: row;
  gap: ${({ theme }) => theme.space.lg}px;
`;

interface FullScreenPhotoProps {
  uri: string;
  aspectRatio: number;
  onClose(): void;
}

export function FullScreenPhoto({
  uri,
  aspectRatio,
  onClose,
}: FullScreenPhotoProps): ReactElement {
  const { t } = useTranslation();
  const { colors, space } = useTheme();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const zoomRef = useRef<ResumableZoomRefType>(null);

  function zoomBy(factor: number, focus: Vector<number>): void {
    if (!zoomRef.current) return;
    const { scale, translateX, translateY } = zoomRef.current.getState();
    const nextScale = clamp(scale * factor, 1, MAX_SCALE);
    const ratio = nextScale / scale;
    zoomRef.current.setTransformState(
      {
        scale: nextScale,
        translateX: focus.x + (translateX - focus.x) * ratio,
        translateY: focus.y + (translateY - focus.y) * ratio,
      },
      false,
    );
  }
  useWheelZoom(zoomBy);

  function panBy(x: number, y: number): void {
    if (!zoomRef.current) return;
    const { scale, translateX, translateY } = zoomRef.current.getState();
    zoomRef.current.setTransformState(
      { scale, translateX: translateX + x, translateY: translateY + y },
      false,
    );
  }
  useKeyboardShortcuts(
    [
      { key: 'ArrowLeft', isInDialog: true, run: () => panBy(PAN_STEP, 0) },
      { key: 'ArrowRight', isInDialog: true, run: () => panBy(-PAN_STEP, 0) },
      { key: 'ArrowUp', isInDialog: true, run: () => panBy(0, PAN_STEP) },
      { key: 'ArrowDown', isInDialog: true, run: () => panBy(0, -PAN_STEP) },
    ],
    true,
  );

  return (
    <ModalLayer label={t('evidence.kinds.photo')} onRequestClose={onClose}>
      <StatusBar style="light" />
      {/* An Android Modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView
        onAccessibilityEscape={onClose}
        style={{ flex: 1, overflow: 'hidden', backgroundColor: colors.media }}>
        <ResumableZoom ref={zoomRef} maxScale={MAX_SCALE} extendGestures>
          <Image
            source={{ uri }}
            accessibilityLabel={t('evidence.kinds.photo')}
            cachePolicy="memory"
            // Keeps full resolution for zooming. With `fill`, Android downscales only
            // a bitmap that is too large to draw, such as an unprocessed 48 MP photo.
            contentFit="fill"
            allowDownscaling={Platform.OS === 'android'}
            draggable={false}
            style={fitContainer(aspectRatio, windowSize)}
          />
        </ResumableZoom>
        <Controls style={{ bottom: insets.bottom + space.xxl }}>
          <IconButton
            variant="overlay"
            size="large"
            icon="zoom-out"
            label={t('evidence.zoomOut')}
            onPress={() => zoomBy(1 / BUTTON_ZOOM_FACTOR, CENTER)}
          />
          <IconButton
            variant="overlay"
            size="large"
            icon="zoom-in"
            label={t('evidence.zoomIn')}
            onPress={() => zoomBy(BUTTON_ZOOM_FACTOR, CENTER)}
          />
          <IconButton
            variant="filled"
            size="large"
            icon="close"
            label={t('common.close')}
            onPress={onClose}
          />
        </Controls>
      </GestureHandlerRootView>
    </ModalLayer>
  );
}
