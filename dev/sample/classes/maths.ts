import type { ClassPlan } from '../classPlan';
import {
  barChart,
  blockTowers,
  numberLine,
  tenFrames,
} from '../pictures/maths';

export const maths: ClassPlan = {
  name: 'Year 2 Maths',
  colour: '#0B5FFF',
  students: [
    'oliverMaths',
    'elif',
    'jonas',
    'aaliyah',
    'mateo',
    'hana',
    'kwame',
    'isla',
    'ming',
    'dangelo',
  ],
  modules: [
    {
      title: 'Patterns and place value',
      published: true,
      activities: [
        {
          title: 'Growing towers',
          type: 'activity',
          description:
            'Build three towers that follow a rule. Can your partner build the fourth?',
          filings: [
            {
              day: -22,
              students: ['kwame', 'isla'],
              picture: blockTowers,
              caption:
                '“Two, four, six. The next one is eight but it will fall over.”',
            },
          ],
        },
        {
          title: 'Tens and ones check',
          type: 'assignment',
          description:
            'Ten questions on paper, with base-ten blocks on the table.',
          dueDay: -14,
          maxPoints: 10,
          grades: [
            {
              student: 'oliverMaths',
              score: 6,
              feedback: 'Let’s look at 13 and 31 together.',
            },
            { student: 'elif', score: 10 },
            { student: 'jonas', score: 8 },
            { student: 'aaliyah', score: 9 },
            { student: 'mateo', score: 7 },
            { student: 'hana', score: 9 },
            { student: 'kwame', score: 8 },
            { student: 'isla', score: 7 },
            { student: 'ming', score: 8 },
            { student: 'dangelo', excused: true },
          ],
        },
      ],
    },
    {
      title: 'Adding and subtracting',
      published: true,
      activities: [
        {
          title: 'Jumps on a number line',
          type: 'assignment',
          description:
            'Solve 27 + 35 on an empty number line, and explain your jumps.',
          dueDay: -2,
          matrix: 'reasoning',
          filings: [
            {
              day: -2,
              students: ['elif'],
              picture: numberLine,
              caption: 'Tens first, then the ones.',
              levels: [3, 2],
            },
            {
              day: -3,
              students: ['jonas'],
              text: 'Started from 35 “because it’s bigger, so there is less jumping”. Split the 7 into 5 and 2 to land on 60.',
            },
            {
              day: -2,
              students: ['mateo'],
              text: 'Counted on in ones and lost his place at 49. Tried again with a bead string and found the jumps of ten himself.',
            },
          ],
          grades: [
            {
              student: 'jonas',
              levels: [3, 3],
              feedback:
                'Starting from the bigger number was a clever shortcut.',
            },
          ],
        },
      ],
    },
    {
      title: 'Fractions',
      published: true,
      activities: [
        {
          title: 'Halves and quarters at home',
          type: 'assignment',
          description:
            'Find three things that can be shared equally, and draw the parts.',
          dueDay: 3,
          matrix: 'reasoning',
        },
      ],
    },
  ],
  goals: [
    {
      student: 'oliverMaths',
      title: 'Add by making ten',
      description: 'Bridges through ten instead of counting on in ones.',
      targetTrials: 3,
      trials: [
        {
          day: -18,
          trialMet: false,
          text: '9 + 4 on his fingers, counting all from one. Right answer, long route.',
        },
        {
          day: -11,
          trialMet: true,
          picture: tenFrames,
          caption: '“Two fill it up and three are left over.”',
        },
        {
          day: -8,
          trialMet: true,
          text: '7 + 6 with the frames. Moved three across without counting.',
        },
        {
          day: -3,
          trialMet: true,
          text: '9 + 5 in the lunch queue, with no counters: “Ten and four, fourteen!”',
        },
      ],
    },
    {
      student: 'mateo',
      title: 'Read the teen numbers',
      description: 'Names a card from 11 to 19 within five seconds.',
      targetTrials: 50,
      trials: [],
      sittings: [
        {
          day: -29,
          promptLevel: 'model',
          results: '--+--+--',
          text: 'Reads 13 as thirty-one. Built each number with a ten rod first.',
        },
        { day: -24, promptLevel: 'model', results: '-+-++--+' },
        { day: -21, promptLevel: 'gesture', results: '--+-+-+-' },
        { day: -15, promptLevel: 'gesture', results: '+-+-++-+-+' },
        {
          day: -10,
          promptLevel: 'verbal',
          results: '++-+-+++-+',
          text: '“Look at the ten first” was enough today.',
        },
        { day: -7, promptLevel: 'verbal', results: '+-++-+-+' },
        { day: -1, promptLevel: 'independent', results: '++-++++-++' },
      ],
    },
    {
      student: 'mateo',
      title: 'Count in tens from any number',
      description: 'Forwards and backwards within 100.',
      targetTrials: 4,
      trials: [
        {
          day: -6,
          trialMet: true,
          text: '23 to 93 and back, with one glance at the hundred square.',
        },
      ],
    },
  ],
  artifacts: [
    {
      day: -4,
      students: ['aaliyah', 'hana'],
      picture: barChart,
      caption:
        'Their own playground survey of favourite fruit. They chose to count the scale in twos.',
    },
    {
      day: -8,
      students: ['ming', 'dangelo'],
      text: 'Running the class shop, they found three ways to pay 20p and argued happily about whether there could be more.',
    },
  ],
  announcements: [
    {
      day: -6,
      title: 'A game for the journey home',
      body: 'Say a number below ten and ask your child for its partner to make ten. When that is easy, try making twenty.',
    },
  ],
};
