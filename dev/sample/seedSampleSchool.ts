import { art } from './classes/art';
import { maths } from './classes/maths';
import { phonics } from './classes/phonics';
import { reading } from './classes/reading';
import { science } from './classes/science';
import type { EvidencePlan } from './classPlan';
import { rainbowHouse } from './pictures/art';
import { fractionPizza } from './pictures/maths';
import { butterfly } from './pictures/science';
import { SampleApi } from './sampleApi';
import { SchoolSeeder } from './schoolSeeder';

const inboxItems: EvidencePlan[] = [
  { day: -2, picture: rainbowHouse },
  { day: -1, picture: fractionPizza },
  {
    day: -1,
    text: 'At the pond, Priya asked why the ice floats if it is made of the same water. Idris thinks that there is air trapped inside. Worth a lesson.',
  },
  { day: 0, picture: butterfly },
];

interface SeedOptions {
  apiUrl: string;
  /** The bearer token of the teacher who will own the records. */
  token: string;
  now?: Date;
}

/** Creates the sample school through the REST API. Does nothing if the teacher already has a class. */
export async function seedSampleSchool({
  apiUrl,
  token,
  now = new Date(),
}: SeedOptions): Promise<void> {
  const api = new SampleApi(apiUrl, token);
  if (await api.hasClasses()) return;
  const seeder = new SchoolSeeder(api, now);
  for (const plan of [phonics, science, maths, art, reading])
    await seeder.seedClass(plan);
  for (const item of inboxItems) await seeder.seedEvidence(item);
  await seeder.uploadPictures();
}
