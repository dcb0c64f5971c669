import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { Row } from '../../layouts/Flex';
import { Typography, useFormatters } from '../../texts';
import { ProgressBar } from './Progress';
import { useAnnouncement } from '../accessibility/useAnnouncement';

/** A screen reader hears each multiple of this ratio, rather than every change. */
const ANNOUNCEMENT_STEP = 0.25;

interface ProgressStripProps {
  message: string;
  /** From 0 to 1. */
  ratio: number;
  /** Replaces the percentage, as in "120 of 500". */
  count?: string;
}

const Strip = styled.View`
  align-items: center;
  padding: ${({ theme }) => `${theme.space.sm}px ${theme.sizes.pageMargin}px`};
  background-color: ${({ theme }) => theme.colors.card};
  border-color: ${({ theme }) => theme.colors.hairline};
  border-top-width: 1px;
  border-bottom-width: 1px;
`;

const Content = styled.View`
  gap: ${({ theme }) => theme.space.xs}px;
  width: 100%;
  max-width: ${({ theme }) => theme.sizes.formWidth}px;
`;

const ScreenReaderText = styled.Text`
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  opacity: 0;
`;

/** The progress of long background work, for Screen's `banner` slot. */
export function ProgressStrip({
  message,
  ratio,
  count,
}: ProgressStripProps): ReactElement {
  const { formatPercent } = useFormatters();
  const announcedRatio = ratio - (ratio % ANNOUNCEMENT_STEP);
  const announcedPercent = formatPercent(announcedRatio);
  useAnnouncement(`${message} ${announcedPercent}`);
  return (
    <Strip>
      <Content>
        <Row wrap gap="xs" justify="space-between">
          <Typography variant="small">{message}</Typography>
          <Typography aria-hidden variant="small" tone="primary">
            {count ?? formatPercent(ratio)}
          </Typography>
        </Row>
        <ScreenReaderText>{announcedPercent}</ScreenReaderText>
        <ProgressBar label={message} value={ratio} />
      </Content>
    </Strip>
  );
}
