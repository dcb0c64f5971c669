import { signInResponseSchema } from '@noticebook/domain';
import { addTeacher } from '@noticebook/server';
import type { FastifyInstance } from 'fastify';
import { seedSampleSchool } from '../sample/seedSampleSchool';
import { EMPTY_TEACHER, SAMPLE_TEACHER } from '../testLogins';

/** Creates both test accounts, and the sample school through the API at `apiUrl`. */
export async function seedDatabase(
  server: FastifyInstance,
  apiUrl: string,
): Promise<void> {
  await addTeacher(server.database, EMPTY_TEACHER);
  await addTeacher(server.database, SAMPLE_TEACHER);
  const { email, password } = SAMPLE_TEACHER;
  const response = await server.inject({
    method: 'POST',
    url: '/auth/sign-in',
    body: { email, password },
  });
  const { token } = signInResponseSchema.parse(response.json());
  await seedSampleSchool({ apiUrl, token });
}
