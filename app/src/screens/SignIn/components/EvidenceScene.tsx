import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { styled, useTheme } from 'styled-components/native';

const Frame = styled.View`
  flex-shrink: 1;
  width: 100%;
  height: 380px;
`;

/** A filed photo of a block tower, a note and a recording. Decorative. */
export function EvidenceScene(): ReactElement {
  const { colors, tones } = useTheme();
  const card = { rx: 20, fill: colors.card, stroke: colors.hairline };
  const line = {
    fill: 'none',
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  const block = { width: 44, height: 40, rx: 6 };
  return (
    <Frame aria-hidden>
      <Svg width="100%" height="100%" viewBox="0 0 420 360">
        <G transform="rotate(6 320 150)">
          <Rect {...card} x={222} y={78} width={180} height={136} />
          <Path
            {...line}
            d="M262 112h60"
            stroke={tones.warning.fill}
            strokeWidth={10}
          />
          <Path
            {...line}
            d="M262 138h112M262 160h96M262 182h64"
            stroke={colors.hairline}
            strokeWidth={10}
          />
        </G>
        <G transform="rotate(-6 130 160)">
          <Rect {...card} x={22} y={26} width={220} height={256} />
          <Rect
            x={36}
            y={40}
            width={192}
            height={184}
            rx={12}
            fill={tones.warning.tint}
          />
          <Circle cx={196} cy={72} r={15} fill={tones.warning.fill} />
          <Rect {...block} x={62} y={172} fill={tones.info.fill} />
          <Rect {...block} x={110} y={172} fill={tones.warning.fill} />
          <Rect {...block} x={158} y={172} fill={tones.primary.fill} />
          <Rect {...block} x={86} y={128} fill={tones.primary.fill} />
          <Rect {...block} x={134} y={128} fill={tones.success.fill} />
          <Path
            {...line}
            d="M108 120h48l-24-34z"
            fill={tones.error.fill}
            stroke={tones.error.fill}
            strokeWidth={8}
          />
          <Circle cx={54} cy={252} r={15} fill={tones.success.fill} />
          <Path
            {...line}
            d="M47 252l5 5 9-10"
            stroke={tones.success.onFill}
            strokeWidth={3}
          />
          <Path
            {...line}
            d="M86 252h60"
            stroke={colors.hairline}
            strokeWidth={10}
          />
        </G>
        <Rect {...card} x={176} y={240} width={224} height={80} />
        <Circle cx={216} cy={280} r={24} fill={tones.primary.fill} />
        <Path d="M209 269v22l19-11z" fill={tones.primary.onFill} />
        <Path
          {...line}
          d="M260 275v10M275 266v28M290 258v44M305 270v20M320 262v36M335 273v14M350 265v30M365 272v16M380 277v6"
          stroke={tones.info.fill}
          strokeWidth={6}
        />
      </Svg>
    </Frame>
  );
}
