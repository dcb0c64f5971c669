import type { ClassPlan } from '../classPlan';
import { colourWheel, selfPortrait, starryNight } from '../pictures/art';

export const art: ClassPlan = {
  name: 'Art and Music Club',
  colour: '#FF640D',
  students: ['amara', 'chloe', 'tane', 'ruby', 'yusuf', 'wulan', 'hana'],
  modules: [
    {
      title: 'Colour and line',
      published: true,
      activities: [
        {
          title: 'Mix a colour wheel',
          type: 'activity',
          description: 'Red, yellow, blue and white only.',
          filings: [
            {
              day: -21,
              students: ['tane'],
              picture: colourWheel,
              caption: 'Three tries to get a purple that was not brown.',
            },
          ],
        },
        {
          title: 'A sky that moves',
          type: 'assignment',
          description:
            'Look closely at The Starry Night, then use line to show the wind.',
          dueDay: -7,
          maxPoints: 5,
          filings: [
            {
              day: -7,
              students: ['chloe'],
              picture: starryNight,
              caption:
                'Oil pastel. Smudged the stars with her thumb to make them glow.',
            },
          ],
          grades: [
            {
              student: 'chloe',
              score: 5,
              feedback: 'I can feel the wind in that swirl.',
            },
          ],
        },
        {
          title: 'Self-portrait',
          type: 'assignment',
          description:
            'Use a mirror. Include one detail that could only be you.',
          dueDay: 7,
          maxPoints: 5,
          filings: [
            {
              day: -3,
              students: ['amara'],
              picture: selfPortrait,
              caption: 'The missing tooth was the most important part.',
            },
          ],
        },
      ],
    },
  ],
  goals: [
    {
      student: 'yusuf',
      title: 'Keep going after a mistake',
      description: 'Changes the drawing instead of asking for a new sheet.',
      targetTrials: 4,
      trials: [],
    },
  ],
  artifacts: [
    {
      day: -14,
      students: ['amara', 'ruby'],
      melody: 'C E G G A G E - D E G E D D C -',
      caption: '“Rain on the Roof”, their own tune for five chime bars.',
    },
  ],
  announcements: [
    {
      day: 6,
      title: 'Old shirts for printing week',
      body: 'We will be using printing ink, which does not wash out. Please send in an old shirt to wear over school clothes.',
    },
  ],
};
