import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';
import { useToastClearance } from '@/components/ui/overlays/ToastProvider';
import { useIsCompactLandscape } from '@/themes';

/** The height of the chips and the shutter, which a toast must not cover. */
const CONTROLS_HEIGHT = 172;

/** Content followed by its controls: below it, or beside it in landscape. */
export const OrientedStack = styled.View<{ $isLandscape: boolean }>`
  flex: 1;
  flex-direction: ${({ $isLandscape }) => ($isLandscape ? 'row' : 'column')};
  gap: ${({ theme }) => theme.space.md}px;
`;

export const ActionGroup = styled.View<{ $isLandscape: boolean }>`
  align-self: center;
  gap: ${({ theme }) => theme.space.md}px;
  width: ${({ $isLandscape }) => ($isLandscape ? 'auto' : '100%')};
  max-width: ${({ theme }) => theme.sizes.formWidth}px;
`;

const Page = styled(OrientedStack)`
  padding: 8px ${({ theme }) => theme.sizes.pageMargin}px 12px;
`;

export function CapturePage({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const insets = useSafeAreaInsets();
  const isLandscape = useIsCompactLandscape();
  useToastClearance(isLandscape ? 0 : insets.bottom + CONTROLS_HEIGHT);
  return (
    <Page $isLandscape={isLandscape} style={{ marginBottom: insets.bottom }}>
      {children}
    </Page>
  );
}
