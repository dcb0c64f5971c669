import type { Filing } from '@noticebook/domain';
import range from 'lodash/range';
import type { ReactElement } from 'react';
import { styled, useTheme } from 'styled-components/native';
import { Row } from '@/components/layouts';
import { Icon } from '@/components/ui';

const MARK_COUNT = 10;

const Mark = styled.View<{ $color: string }>`
  flex: 1;
  align-items: center;
  justify-content: center;
  height: 24px;
  border-radius: ${({ theme }) => theme.radii.control}px;
  background-color: ${({ $color }) => $color};
`;

/** The latest results, in a row of constant size. Decorative: state the tally as well. */
export function RecentTrials({ trials }: { trials: Filing[] }): ReactElement {
  const { colors, tones } = useTheme();
  const recentTrials = trials.slice(-MARK_COUNT);
  return (
    <Row gap="xs" aria-hidden>
      {range(MARK_COUNT).map(index => {
        const trial = recentTrials[index];
        if (!trial) return <Mark key={index} $color={colors.subtle} />;
        const { fill, onFill } = trial.trialMet ? tones.success : tones.neutral;
        return (
          <Mark key={index} $color={fill}>
            <Icon
              name={trial.trialMet ? 'check' : 'close'}
              size={16}
              color={onFill}
            />
          </Mark>
        );
      })}
    </Row>
  );
}
