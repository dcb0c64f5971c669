import type { ClassPlan } from '../classPlan';
import { storyMap } from '../pictures/art';

export const reading: ClassPlan = {
  name: 'Reading Circle',
  colour: '#8B5CF6',
  students: ['lukasz', 'mia', 'mateo', 'isla', 'ruby'],
  modules: [
    {
      title: 'Traditional tales',
      published: true,
      activities: [
        {
          title: 'Map and retell a story',
          type: 'assignment',
          description:
            'Draw the main events in order, then tell the story from your map.',
          dueDay: 1,
          maxPoints: 10,
          filings: [
            {
              day: -2,
              students: ['isla'],
              picture: storyMap,
              caption:
                'Straw, sticks, bricks. Left out the wolf “because he is hiding”.',
            },
          ],
        },
        {
          title: 'Read a page aloud',
          type: 'activity',
          description: 'One to one, from a book that the child has chosen.',
          matrix: 'fluency',
          filings: [
            {
              day: -5,
              students: ['ruby'],
              text: 'Gave each billy goat a different voice. Stumbled on “meadow”, reread the sentence and fixed it herself.',
              levels: [2, 3, 3],
            },
          ],
          grades: [
            { student: 'ruby', levels: [2, 3, 3] },
            { student: 'mia', levels: [3, 2, 2] },
          ],
        },
      ],
    },
  ],
  goals: [
    {
      student: 'mia',
      title: 'Pause at full stops',
      description: 'Over a whole page, without a reminder.',
      targetTrials: 4,
      trials: [
        {
          day: -13,
          trialMet: true,
          text: 'Tapped the table at each full stop. Much easier to follow.',
        },
        {
          day: -5,
          trialMet: false,
          text: 'Raced through the exciting part in one breath. Laughed when I read it back the same way.',
        },
      ],
    },
    {
      student: 'ruby',
      title: 'Read tricky words on sight',
      description: 'From this term’s word cards, without sounding out.',
      targetTrials: 30,
      trials: [],
      sittings: [
        { day: -14, promptLevel: 'verbal', results: '-+-+--' },
        { day: -8, promptLevel: 'verbal', results: '++-+-+' },
        { day: -2, promptLevel: 'independent', results: '+++-++' },
      ],
    },
    {
      student: 'ruby',
      title: 'Choose a book independently',
      description: 'Closed early: she now does this every day.',
      targetTrials: 3,
      status: 'closed',
      trials: [
        {
          day: -40,
          trialMet: true,
          text: 'Tried the first page of two books and picked the one with “only two hard words”.',
        },
      ],
    },
  ],
  artifacts: [],
  announcements: [
    {
      day: -3,
      title: 'Ten minutes a night',
      body: 'New books went home today. Reading together in any language helps, and so does hearing an old favourite again.',
    },
  ],
};
