export const studentNames = [
  'Amara Okafor',
  'Łukasz Nowak',
  'Mei',
  'Søren Holm',
  'María de los Ángeles Fernández-Villaverde y Castellanos',
];
