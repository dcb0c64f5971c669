import { subscribe, unsubscribe } from 'node:diagnostics_channel';

/** Adds `hook` to each Fastify instance that `action` creates, before it has any route. */
export async function runWithFastifyHook(hookName, hook, action) {
  const addHook = ({ fastify }) => fastify.addHook(hookName, hook);
  subscribe('fastify.initialization', addHook);
  try {
    return await action();
  } finally {
    unsubscribe('fastify.initialization', addHook);
  }
}
