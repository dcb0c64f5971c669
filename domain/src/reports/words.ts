const english = {
  title: 'Learning report',
  period: 'Period',
  until: 'Up to',
  classes: 'Classes',
  teacher: 'Teacher',
  externalId: 'Student ID',
  createdAt: 'Issued',
  goals: 'Goals',
  goalStatuses: { active: 'In progress', met: 'Goal met', closed: 'Closed' },
  formatGoalProgress: (met: string, target: string) =>
    `Trials met so far: ${met}. Target: ${target}.`,
  formatPeriodTally: (met: string, total: string) =>
    `Met in this period: ${met} of ${total}.`,
  noTrials: 'No trials in this period.',
  marks: 'Grades',
  average: 'Average',
  excused: 'Excused',
  incomplete: 'Incomplete',
  notRated: 'Not rated',
  evidence: 'Evidence of learning',
  kinds: {
    photo: 'Photo',
    video: 'Video',
    audio: 'Audio recording',
    text: 'Observation',
  },
  notes: 'Teacher’s notes',
  empty: 'There are no goals, grades or evidence to show.',
};

const spanish: typeof english = {
  title: 'Informe de aprendizaje',
  period: 'Periodo',
  until: 'Hasta el',
  classes: 'Clases',
  teacher: 'Docente',
  externalId: 'ID de estudiante',
  createdAt: 'Fecha',
  goals: 'Objetivos',
  goalStatuses: { active: 'En curso', met: 'Logrado', closed: 'Cerrado' },
  formatGoalProgress: (met, target) =>
    `Intentos logrados hasta hoy: ${met}. Meta: ${target}.`,
  formatPeriodTally: (met, total) =>
    `Logrados en este periodo: ${met} de ${total}.`,
  noTrials: 'Sin intentos en este periodo.',
  marks: 'Notas',
  average: 'Media',
  excused: 'Con exención',
  incomplete: 'Incompleta',
  notRated: 'Sin valorar',
  evidence: 'Evidencias de aprendizaje',
  kinds: {
    photo: 'Foto',
    video: 'Vídeo',
    audio: 'Grabación de audio',
    text: 'Observación',
  },
  notes: 'Observaciones del docente',
  empty: 'No hay objetivos, notas ni evidencias que mostrar.',
};

/** Kept outside the app's locales, because the server renders reports too. */
export const reportWords = { en: english, es: spanish };
export type ReportLanguage = keyof typeof reportWords;
