import { EVIDENCE_KINDS, type EvidenceKind } from '@noticebook/domain';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { styled } from 'styled-components/native';
import { Chip } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';
import { useIsCompactLandscape, useWindowLayout } from '@/themes';
import { evidenceKindStyles } from '@/screens/shared/evidence/evidenceKindStyles';
import { CapturePage } from './CapturePage';

/** The width of one row of labelled chips with its margins, at the default text size. */
const LABELLED_ROW_WIDTH = 320;

interface ModeSwitcherProps {
  mode: EvidenceKind;
  allowedModes: EvidenceKind[];
  onChange(mode: EvidenceKind): void;
  children: ReactNode;
}

const Chips = styled.View<{ $isLandscape: boolean }>`
  flex-direction: ${({ $isLandscape }) => ($isLandscape ? 'column' : 'row')};
  flex-wrap: ${({ $isLandscape }) => ($isLandscape ? 'nowrap' : 'wrap')};
  justify-content: center;
  gap: ${({ theme }) => theme.space.sm}px;
  padding: ${({ theme }) => theme.space.xs}px;
`;

/** Shows the current mode's content, with the chips that change it at the edge nearest the thumb. */
export function ModeSwitcher({
  mode,
  allowedModes,
  onChange,
  children,
}: ModeSwitcherProps): ReactElement {
  const { t } = useTranslation();
  const isLandscape = useIsCompactLandscape();
  const { columnCount, pageWidth } = useWindowLayout();
  const { fontScale } = useWindowDimensions();
  const hasLabels = pageWidth >= LABELLED_ROW_WIDTH * fontScale;
  const hasIcons = columnCount > 1 || !hasLabels;
  return (
    <CapturePage>
      {children}
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={{ flexGrow: 0, flexShrink: 0 }}
        contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}>
        <Chips
          role="radiogroup"
          aria-label={t('capture.mode')}
          $isLandscape={isLandscape}>
          {EVIDENCE_KINDS.map(kind => (
            <Chip
              key={kind}
              role="radio"
              label={t(`evidence.kinds.${kind}`)}
              hideLabel={!hasLabels}
              icon={hasIcons ? evidenceKindStyles[kind].icon : undefined}
              selected={kind === mode}
              isTabStop={kind === mode}
              disabled={!allowedModes.includes(kind)}
              onPress={() => onChange(kind)}
            />
          ))}
        </Chips>
      </ScrollView>
    </CapturePage>
  );
}
