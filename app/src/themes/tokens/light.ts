import { metrics } from './metrics';
import type { Theme } from './types';
import { typography } from './typography';

export const lightTheme: Theme = {
  ...metrics,
  typography,
  scheme: 'light',
  colors: {
    page: '#FFF9EE',
    card: '#FFFFFF',
    subtle: '#F4F6F9',
    hairline: '#E3E8EF',
    fieldBorder: '#7C8BA1',
    heading: '#09101D',
    body: '#2B3A4B',
    secondary: '#5A6B80',
    backdrop: 'rgba(9, 16, 29, 0.5)',
    media: '#09101D',
    mediaOverlay: 'rgba(9, 16, 29, 0.7)',
    onMedia: '#FFFFFF',
  },
  tones: {
    neutral: {
      fill: '#5A6B80',
      onFill: '#FFFFFF',
      tint: '#EEF1F6',
      text: '#4A5A6E',
    },
    primary: {
      fill: '#0B5FFF',
      onFill: '#FFFFFF',
      tint: '#E7EFFF',
      text: '#0044FF',
    },
    info: {
      fill: '#06AFBC',
      onFill: '#09101D',
      tint: '#E6F7F8',
      text: '#046C75',
    },
    success: {
      fill: '#22DB8D',
      onFill: '#09101D',
      tint: '#E9FBF3',
      text: '#087443',
    },
    warning: {
      fill: '#FFC228',
      onFill: '#09101D',
      tint: '#FFF6DE',
      text: '#7A5800',
    },
    error: {
      fill: '#FF640D',
      onFill: '#09101D',
      tint: '#FFEFE3',
      text: '#B93C00',
    },
  },
  shadows: {
    card: '0 2px 8px rgba(9, 16, 29, 0.04)',
    raised: '0 8px 28px rgba(9, 16, 29, 0.18)',
    glow: '0 6px 16px rgba(11, 95, 255, 0.25)',
  },
};
