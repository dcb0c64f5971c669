import type { search as english } from '../en/search';

export const search: typeof english = {
  title: 'Búsqueda de estudiantes',
  field: 'Nombre o ID de estudiante',
  promptTitle: 'Busca en todas tus clases',
  promptMessage: 'Escribe al menos {{limit, number}} caracteres.',
  noMatchesTitle: 'Ningún estudiante coincide',
  noMatchesMessage: 'Revisa el nombre o prueba con su ID.',
  matchCount_one: '{{count, number}} estudiante encontrado',
  matchCount_other: '{{count, number}} estudiantes encontrados',
};
