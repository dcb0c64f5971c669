import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Path, Svg } from 'react-native-svg';
import { lightTheme } from '@/themes';
import { Row } from '../layouts/Flex';
import { Typography } from '../texts';

interface BrandMarkProps {
  size?: number;
  /** Adds the product name beside the mark. */
  withName?: boolean;
}

/** A notebook with an eye on its cover, in the same colors in both schemes. */
export function BrandMark({
  size = 56,
  withName = false,
}: BrandMarkProps): ReactElement {
  const { t } = useTranslation();
  const { colors, tones } = lightTheme;
  return (
    <Row accessible role="img" aria-label={t('common.appName')}>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Path d="M17 50h11v13l-5.5-4-5.5 4z" fill={tones.info.fill} />
        <Path
          d="M13 6h29a12 12 0 0 1 12 12v25a12 12 0 0 1-12 12H13a4 4 0 0 1-4-4V10a4 4 0 0 1 4-4z"
          fill={tones.primary.fill}
        />
        <Path
          d="M15.5 32q6-10.5 16-10.5t16 10.5q-6 10.5-16 10.5t-16-10.5z"
          fill={colors.page}
        />
        <Circle cx={31.5} cy={32} r={6.5} fill={colors.heading} />
        <Circle cx={34} cy={29.5} r={2} fill={colors.page} />
        <Path
          d="M52 0q1.5 9.5 11 11q-9.5 1.5-11 11q-1.5-9.5-11-11q9.5-1.5 11-11z"
          fill={tones.warning.fill}
        />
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
