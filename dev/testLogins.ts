const PASSWORD = 'notice-and-wonder';

/** Owns the sample school. */
export const SAMPLE_TEACHER = {
  email: 'maya@school.example',
  displayName: 'Maya Okafor',
  password: PASSWORD,
};

/** Has no records, as on a first run. */
export const EMPTY_TEACHER = {
  email: 'sam@school.example',
  displayName: 'Sam Lindqvist',
  password: PASSWORD,
};
