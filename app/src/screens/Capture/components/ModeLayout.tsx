import type { ReactElement, ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { Notice } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';
import type { CaptureState } from '@/services/capture/captureState';
import { useIsCompactLandscape } from '@/themes';
import { OrientedStack } from './CapturePage';

interface ModeLayoutProps {
  state: CaptureState;
  /** The viewfinder or the level meter. */
  children: ReactNode;
  /** Covers everything, and replaces the controls. `children` stay mounted. */
  problem: ReactNode;
  notice?: ReactNode;
  shutter: ReactNode;
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
}

const Surface = styled.View<{ $isHidden: boolean }>`
  flex: 1;
  overflow: hidden;
  border-radius: ${({ theme }) => theme.radii.dialog}px;
  background-color: ${({ theme }) => theme.colors.media};
  opacity: ${({ $isHidden }) => ($isHidden ? 0 : 1)};
`;

const Notices = styled.View`
  position: absolute;
  bottom: 0px;
  align-self: center;
  gap: ${({ theme }) => theme.space.sm}px;
  width: 100%;
  max-width: ${({ theme }) => theme.sizes.formWidth}px;
  padding: ${({ theme }) => theme.space.sm}px;
`;

const Controls = styled.View<{ $isLandscape: boolean }>`
  flex-direction: ${({ $isLandscape }) => ($isLandscape ? 'column' : 'row')};
  align-items: center;
  justify-content: center;
  gap: ${({ theme, $isLandscape }) => ($isLandscape ? theme.space.lg : theme.space.xxxl)}px;
`;

/** Keeps its size when empty, so that the shutter never moves. */
const ControlSlot = styled.View`
  width: ${({ theme }) => theme.sizes.button.large}px;
  height: ${({ theme }) => theme.sizes.button.large}px;
`;

/** The tree is the same in both orientations, so turning the phone does not restart the camera. */
export function ModeLayout({
  state,
  children,
  problem,
  notice,
  shutter,
  leadingControl,
  trailingControl,
}: ModeLayoutProps): ReactElement {
  const { t } = useTranslation();
  const isLandscape = useIsCompactLandscape();
  const failure = state.status === 'idle' ? state.failure : undefined;
  return (
    <OrientedStack $isLandscape={isLandscape}>
      <Surface $isHidden={Boolean(problem)} aria-hidden={Boolean(problem)}>
        {children}
        {!problem && (
          <Notices>
            {failure && (
              <Notice tone="error" message={t(`capture.failures.${failure}`)} />
            )}
            {notice}
          </Notices>
        )}
      </Surface>
      {problem || (
        <Controls $isLandscape={isLandscape}>
          <ControlSlot>{leadingControl}</ControlSlot>
          {shutter}
          <ControlSlot>{trailingControl}</ControlSlot>
        </Controls>
      )}
    </OrientedStack>
  );
}
