export const filing = {
  title: 'File evidence',
  caption: 'Caption',
  noStudents: 'Tap at least one student',
  filed_one: 'Filed to {{name}}',
  filed_other: 'Filed to {{count, number}} students',
};
