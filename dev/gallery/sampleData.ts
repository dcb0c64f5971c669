import type { DailyTally } from '@noticebook/domain';
import type { IconName } from '@/components/ui';
import type { Tone } from '@/themes';

export const classNames = [
  'Year 3 Science',
  'Reading group',
  'Outdoor learning and forest school, Tuesday afternoons',
];

export const studentNames = [
  'Amara Okafor',
  'Łukasz Nowak',
  'Mei',
  'Søren Holm',
  'María de los Ángeles Fernández-Villaverde y Castellanos',
];

export const statuses: { tone: Tone; label: string; icon: IconName }[] = [
  { tone: 'primary', label: 'Active', icon: 'flag' },
  { tone: 'info', label: 'Audio', icon: 'mic' },
  { tone: 'success', label: 'Met', icon: 'check' },
  { tone: 'warning', label: 'Uploading', icon: 'cloud-upload' },
  { tone: 'error', label: 'Failed', icon: 'error-outline' },
  { tone: 'neutral', label: 'Pending', icon: 'schedule' },
];

export const dailyTallies: DailyTally[] = (
  [
    [2, 'physical'],
    [4, 'model'],
    [3, 'model'],
    [7, 'verbal'],
    [9, 'independent'],
  ] as const
).map(([metCount, promptLevel], index) => ({
  day: new Date(2026, 2, 2 + index).toISOString(),
  trialCount: 10,
  metCount,
  promptLevel,
}));
