import { z } from 'zod';

export const restoredFlagSchema = z
  .boolean()
  .nullish()
  .describe(
    'Sends back a record that a restored server lost. Its student may have left the class since',
  );
