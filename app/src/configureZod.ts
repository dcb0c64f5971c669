import type { z } from 'zod';

// Zod otherwise compiles schemas with `new Function`, which the browser app's
// content security policy forbids.
const config: z.core.$ZodConfig = { jitless: true };

// Zod reads this global when it loads. Calling `z.config` would load it before the first screen.
Object.assign(globalThis, { __zod_globalConfig: config });
