export const search = {
  title: 'Student search',
  field: 'Name or student ID',
  promptTitle: 'Find a student in any class',
  promptMessage: 'Type at least {{limit, number}} characters.',
  noMatchesTitle: 'No student matches',
  noMatchesMessage: 'Check the spelling, or try their ID.',
  matchCount_one: '{{count, number}} student found',
  matchCount_other: '{{count, number}} students found',
};
