import type { NewStudent } from '@noticebook/domain';

export const students = {
  amara: {
    firstName: 'Amara',
    lastName: 'Nwosu',
    notes:
      'Asks the question that everyone else was wondering about. Ready for more open-ended tasks.',
  },
  lukasz: {
    firstName: 'Łukasz',
    lastName: 'Wójcik',
    notes:
      'Joined us this year and speaks Polish at home. Picture cards help with new vocabulary.',
  },
  mia: {
    firstName: 'Mia',
    lastName: "O'Neil",
    notes: 'Wears glasses for board work. Sits near the front.',
  },
  soren: { firstName: 'Søren', lastName: 'Kjær' },
  linh: { firstName: 'Linh', lastName: 'Đặng' },
  oliverScience: {
    firstName: 'Oliver',
    lastName: 'Smith',
    notes: 'Goes by Ollie. There is another Oliver Smith in Year 2.',
  },
  maria: {
    firstName: 'María Fernanda',
    lastName: 'Castellanos-Villarreal de la Cruz',
    notes: 'Goes by Mafe.',
  },
  wulan: {
    firstName: 'Wulan',
    notes: 'Has one name only. Please do not add a family name on forms.',
  },
  noah: { firstName: 'Noah', lastName: 'Goldberg' },
  zoe: { firstName: 'Zoë', lastName: 'Papadopoulos' },
  idris: { firstName: 'Idris', lastName: 'Rahman' },
  priya: { firstName: 'Priya', lastName: 'Raman' },
  oliverMaths: {
    firstName: 'Oliver',
    lastName: 'Smith',
    notes: 'Left-handed. Thinks best with counters in reach.',
  },
  elif: { firstName: 'Elif', lastName: 'Işık' },
  jonas: { firstName: 'Jonas', lastName: 'Weiß' },
  aaliyah: { firstName: 'Aaliyah', lastName: 'Brooks' },
  mateo: {
    firstName: 'Mateo',
    lastName: 'Ibáñez',
    notes: 'Hearing aid in the left ear. Face him when giving instructions.',
  },
  hana: { firstName: 'Hana', lastName: 'Takahashi' },
  kwame: { firstName: 'Kwame', lastName: 'Boateng' },
  isla: { firstName: 'Isla', lastName: 'MacLeod' },
  ming: { firstName: 'Ming', lastName: 'Li' },
  dangelo: { firstName: 'D’Angelo', lastName: 'Harris' },
  chloe: { firstName: 'Chloé', lastName: 'Lefèvre' },
  tane: { firstName: 'Tāne', lastName: 'Parata' },
  ruby: { firstName: 'Ruby', lastName: 'Fitzgerald' },
  yusuf: { firstName: 'Yusuf', lastName: 'Al-Amin' },
  freya: { firstName: 'Freya', lastName: 'Nyström' },
  theo: { firstName: 'Theo', lastName: 'van der Berg' },
} satisfies Record<string, NewStudent>;

export type StudentKey = keyof typeof students;
