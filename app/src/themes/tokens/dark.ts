import { metrics } from './metrics';
import type { Theme } from './types';
import { typography } from './typography';

export const darkTheme: Theme = {
  ...metrics,
  typography,
  scheme: 'dark',
  colors: {
    page: '#0C121D',
    card: '#171F2D',
    subtle: '#202A3A',
    hairline: '#2C384B',
    fieldBorder: '#7C8BA1',
    heading: '#FFF9EE',
    body: '#DCE3EC',
    secondary: '#A0AEC1',
    backdrop: 'rgba(0, 0, 0, 0.65)',
    media: '#05080F',
    mediaOverlay: 'rgba(9, 16, 29, 0.7)',
    onMedia: '#FFFFFF',
  },
  tones: {
    neutral: {
      fill: '#A0AEC1',
      onFill: '#09101D',
      tint: '#273245',
      text: '#BCC7D6',
    },
    primary: {
      fill: '#1F6BFF',
      onFill: '#FFFFFF',
      tint: '#172B52',
      text: '#94B8FF',
    },
    info: {
      fill: '#06AFBC',
      onFill: '#09101D',
      tint: '#0F333B',
      text: '#62D6DF',
    },
    success: {
      fill: '#22DB8D',
      onFill: '#09101D',
      tint: '#11352B',
      text: '#62E3AB',
    },
    warning: {
      fill: '#FFC228',
      onFill: '#09101D',
      tint: '#382F15',
      text: '#FFD366',
    },
    error: {
      fill: '#FF640D',
      onFill: '#09101D',
      tint: '#3F2419',
      text: '#FFA673',
    },
  },
  shadows: {
    card: '0 2px 8px rgba(0, 0, 0, 0.2)',
    raised: '0 8px 28px rgba(0, 0, 0, 0.55)',
    glow: '0 6px 16px rgba(31, 107, 255, 0.3)',
  },
};
