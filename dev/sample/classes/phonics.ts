import type { ClassPlan } from '../classPlan';

export const phonics: ClassPlan = {
  name: 'Year 1 Phonics',
  colour: '#FFC228',
  archived: true,
  students: ['freya', 'theo', 'elif', 'kwame'],
  modules: [
    {
      title: 'Long vowel sounds',
      published: true,
      activities: [
        {
          title: 'Word reading check',
          type: 'activity',
          description: 'Forty words, half of them made up.',
          dueDay: -365,
          maxPoints: 40,
          grades: [
            { student: 'freya', score: 38 },
            { student: 'theo', score: 33 },
            { student: 'elif', score: 36 },
            { student: 'kwame', score: 35 },
          ],
        },
      ],
    },
  ],
  goals: [],
  artifacts: [
    {
      day: -370,
      students: ['theo'],
      text: 'Wrote “Pleez doo not tuch” on a sign for his model. Every sound is there, and it worked.',
    },
  ],
  announcements: [],
};
