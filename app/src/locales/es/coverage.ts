import type { coverage as english } from '../en/coverage';

export const coverage: typeof english = {
  title: 'Seguimiento',
  shortcutHint: 'Mira quién lleva más esperando',
  overdueCounts: 'Pendientes: {{counts}}',
  studentsTab: 'Por semana',
  goalsTab: 'Sin intentos ({{count, number}})',
  order: 'Más espera primero',
  noneYet: 'Aún ninguna',
  daysAgo: 'Hace {{count, number}} días',
  overdue: 'Sin evidencias recientes',
  lastEvidence: 'Última evidencia: {{recency}}',
  weekCount_one: '{{count, number}} captura en la semana del {{date}}',
  weekCount_other: '{{count, number}} capturas en la semana del {{date}}',
  legend:
    'Cada casilla cuenta las capturas de la semana que empieza ese lunes. Un reloj señala {{count, number}} días o más sin ninguna.',
  goalsHint:
    'Objetivos activos sin intentos en los últimos {{count, number}} días.',
  noTrials: 'Aún sin intentos',
  lastTrial: 'Último intento hace {{count, number}} días',
  goalsEmptyTitle: 'Ningún objetivo en espera',
  goalsEmptyMessage:
    'Un objetivo activo aparece aquí cuando lleva {{count, number}} días sin intentos.',
  dashboardTitle: 'Más tiempo sin evidencias',
  gapDays: 'Nada en {{count, number}} días',
  gapOverWeeks: 'Nada en más de {{count, number}} semanas',
};
