import type { classes as english } from '../en/classes';

export const classes: typeof english = {
  title: 'Clase',
  create: 'Crear clase',
  edit: 'Editar clase',
  created: 'Clase creada',
  saved: 'Clase guardada',
  name: 'Nombre de la clase',
  namePlaceholder: 'Por ejemplo, Matemáticas de 4.º',
  term: 'Periodo',
  termPlaceholder: 'Por ejemplo, Segundo trimestre',
  colour: 'Color',
  removeStudent: 'Quitar a {{name}} de la clase',
  removeRow: 'Quitar estudiante nuevo {{number}}',
  tabs: {
    students: 'Estudiantes',
    activities: 'Actividades',
    modules: 'Módulos',
    announcements: 'Avisos',
    goals: 'Objetivos',
  },
};
