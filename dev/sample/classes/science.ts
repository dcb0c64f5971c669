import type { ClassPlan } from '../classPlan';
import {
  beanSprouts,
  leafSort,
  paperBridge,
  sunflower,
} from '../pictures/science';

export const science: ClassPlan = {
  name: 'Year 3 Science',
  colour: '#22DB8D',
  students: [
    'amara',
    'lukasz',
    'mia',
    'soren',
    'linh',
    'oliverScience',
    'maria',
    'wulan',
    'noah',
    'zoe',
    'idris',
    'priya',
  ],
  modules: [
    {
      title: 'Strong structures',
      published: true,
      activities: [
        {
          title: 'Paper bridge challenge',
          type: 'activity',
          description:
            'In threes, span a 20 cm gap with paper alone. Predict the load, then test it with coins.',
          dueDay: -19,
          matrix: 'enquiry',
          filings: [
            {
              day: -19,
              students: ['amara', 'soren', 'wulan'],
              picture: paperBridge,
              caption: 'Fourteen coins. The flat sheet held two.',
              levels: [3, 3, 4],
            },
            {
              day: -19,
              students: ['noah', 'zoe', 'idris'],
              text: 'Their first bridge sagged at three coins. Zoë rolled the next sheet into tubes “like scaffolding”, Noah taped them, and Idris insisted on the same gap so that the test stayed fair.',
            },
          ],
          grades: [
            {
              student: 'amara',
              levels: [3, 3, 4],
              feedback:
                'You explained why triangles are strong, and had a new idea to test.',
            },
            { student: 'soren', levels: [3, 3, 3] },
            { student: 'wulan', levels: [2, 4, 3] },
            { student: 'noah', levels: [2, 2, 3] },
            { student: 'zoe', levels: [4, 3, 3] },
            { student: 'idris', levels: [3, 4, 3] },
          ],
        },
      ],
    },
    {
      title: 'How plants grow',
      published: true,
      activities: [
        {
          title: 'Label a flowering plant',
          type: 'assignment',
          description:
            'Draw a plant, number four parts, and tell a partner what each one does.',
          dueDay: -9,
          maxPoints: 10,
          filings: [
            {
              day: -10,
              students: ['mia'],
              picture: sunflower,
              caption:
                'Flower, leaf, stem and roots, all named without the word bank.',
            },
            {
              day: -10,
              students: ['amara'],
              text: 'Called the stem “a drinking straw that also holds everything up”. Named all four parts and their jobs.',
            },
            {
              day: -9,
              students: ['oliverScience'],
              text: 'Named the flower, leaf and stem. Thought that the roots only keep the plant from falling over.',
            },
          ],
          grades: [
            {
              student: 'mia',
              score: 10,
              feedback: 'A clear diagram. I can see every root!',
            },
            { student: 'amara', score: 9 },
            {
              student: 'oliverScience',
              score: 6,
              feedback:
                'Look at our celery in the blue water. How did the colour get to the top?',
            },
            { student: 'lukasz', score: 7.5 },
            { student: 'linh', score: 9 },
            { student: 'maria', score: 8.5 },
            { student: 'priya', excused: true, feedback: 'Away all week.' },
          ],
          lateFilings: [
            {
              day: -1,
              students: ['oliverScience'],
              text: 'Came back at break to correct his diagram: “The roots drink the water and the stem carries it up.”',
            },
          ],
        },
        {
          title: 'Bean diary',
          type: 'assignment',
          description:
            'Draw and measure your bean four times in two weeks. What changed, and why?',
          dueDay: -1,
          maxPoints: 20,
          matrix: 'enquiry',
          filings: [
            {
              day: -1,
              students: ['amara'],
              picture: beanSprouts,
              caption:
                '“The root came first because it has to drink before it can grow.”',
              levels: [3, 4, 4],
            },
            {
              day: -2,
              students: ['linh'],
              text: 'Measured from the soil each time: 0, 2, 7 and 15 cm. Spotted that the jumps get bigger, and predicts 25 cm by next week.',
            },
            {
              day: -2,
              students: ['maria'],
              text: 'Her cupboard bean grew tall, thin and yellow. “It is stretching to look for the sun.” Wants to move it to the window and see if it turns green.',
              levels: [4],
            },
            {
              day: -1,
              students: ['lukasz'],
              text: 'Four careful drawings, labelled in Polish and English. Used “shoot” and “root” correctly when he talked me through them.',
            },
            {
              day: -3,
              students: ['soren'],
              text: 'His bean never sprouted. Compared his soggy pot with the others and decided that it had been given too much water.',
            },
          ],
          grades: [
            {
              student: 'soren',
              score: 16,
              levels: [3, 3, 4],
              feedback: 'Working out what went wrong is real science.',
            },
          ],
        },
        {
          title: 'Seed dispersal poster',
          type: 'assignment',
          description:
            'Choose one seed and show how it travels: by wind, water, animal or explosion.',
          dueDay: 5,
          maxPoints: 10,
        },
      ],
    },
    {
      title: 'Light and shadows',
      published: false,
      activities: [
        {
          title: 'Playground shadow clock',
          type: 'activity',
          description:
            'Chalk around a partner’s shadow at 9, 12 and 3 o’clock.',
          dueDay: 16,
          matrix: 'enquiry',
        },
      ],
    },
  ],
  goals: [
    {
      student: 'lukasz',
      title: 'Use science words in a full sentence',
      description: 'In group talk, without a sentence starter.',
      targetTrials: 5,
      trials: [
        {
          day: -20,
          trialMet: false,
          text: 'Pointed to the fold and said “strong”. Repeated the whole sentence after me.',
        },
        {
          day: -12,
          trialMet: true,
          text: '“The seed needs water for germinate.” Unprompted, to his table.',
        },
        {
          day: -4,
          trialMet: true,
          text: 'Put his hand up: “The roots take nutrients from the soil.” Huge grin afterwards.',
        },
      ],
    },
    {
      student: 'amara',
      title: 'Plan a fair test',
      description:
        'Says what to change, what to measure and what to keep the same.',
      targetTrials: 3,
      trials: [
        {
          day: -16,
          trialMet: true,
          text: 'Asked for two identical pots, “or we won’t know if it was the light or the pot”.',
        },
        {
          day: -6,
          trialMet: true,
          text: 'Marked a line on the cup so that both beans get the same amount of water.',
        },
      ],
    },
  ],
  artifacts: [
    {
      day: -5,
      students: ['linh', 'priya'],
      picture: leafSort,
      caption:
        'Ordered by length on the nature walk, then checked with string.',
    },
    {
      day: -7,
      students: ['noah'],
      text: 'Noticed that the cress on the windowsill leans towards the glass. Turned the tray round with Mia to see whether it leans back by Friday.',
    },
  ],
  announcements: [
    {
      day: -15,
      title: 'Jam jars, please',
      body: 'We are about to plant beans. If you have a clean, clear jar to spare, please send it in with your child’s name on the lid.',
    },
    {
      day: 2,
      title: 'Botanic garden visit',
      body: 'Our visit is next week. Children need a packed lunch, a water bottle and a waterproof coat. We will be back before home time.',
    },
    {
      title: 'Family science afternoon',
      body: 'Come and test our bridges and meet our beans. Date to be confirmed with the office.',
    },
  ],
};
