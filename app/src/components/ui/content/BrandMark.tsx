import type { ReactElement } from 'react';
import { Circle, Path, Svg } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { useTranslation } from '@/locales/useTranslation';
import { Row } from '../../layouts/Flex';
import { Typography } from '../../texts';

interface BrandMarkProps {
  size?: number;
  /** Adds the product name beside the mark. */
  withName?: boolean;
}

/** A learner above an open notebook. Keep in sync with assets/mark.svg. */
export function BrandMark({
  size = 56,
  withName = false,
}: BrandMarkProps): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  return (
    <Row accessible role="img" aria-label={t('common.appName')}>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Path
          d="M4 27a4 4 0 0 1 4-4c13 0 22 6 22 17v21c-5-6-12-8-22-8a4 4 0 0 1-4-4z"
          fill={tones.primary.fill}
        />
        <Path
          d="M60 27a4 4 0 0 0-4-4c-13 0-22 6-22 17v21c5-6 12-8 22-8a4 4 0 0 0 4-4z"
          fill={tones.info.fill}
        />
        <Circle cx={32} cy={13} r={10} fill={tones.warning.fill} />
      </Svg>
      {withName && (
        <Typography
          variant="title"
          tone="heading"
          allowFontScaling={false}
          style={{ fontSize: size * 0.56, lineHeight: size * 0.75 }}>
          {t('common.appName')}
        </Typography>
      )}
    </Row>
  );
}
