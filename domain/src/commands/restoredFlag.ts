import { z } from 'zod';

export const restoredFlagSchema = z
  .boolean()
  .nullish()
  .describe(
    'Sends back a record that a restored server lost. Skips the enrolment and noPhotos checks, as the record predates them',
  );
