// The child process that globalSetup.cjs starts. Jest's React Native environment cannot load the server.
import { once } from 'node:events';
import { fastify } from 'fastify';
import { startServerWithMail } from '../serverWithMail';

const server = await startServerWithMail();

// The API has no route that creates an account.
const controlServer = fastify({ forceCloseConnections: true });
controlServer.post('/teachers', async (request, reply) =>
  reply.code(201).send(await server.addTeacher(request.body)),
);
controlServer.get('/mail/:recipient', request =>
  server.mail.waitForMessage(request.params.recipient),
);
const controlUrl = await controlServer.listen({ host: '127.0.0.1', port: 0 });

// Ctrl-C ends Jest, whose exit disconnects this process, which then drops its database.
process.on('SIGINT', () => {});
if (process.connected) {
  process.send({ serverUrl: server.url, controlUrl });
  await once(process, 'disconnect');
}
await controlServer.close();
await server.stop();
