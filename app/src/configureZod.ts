import { z } from 'zod';

// Zod otherwise compiles schemas with `new Function`, which the browser app's
// content security policy forbids. This must run before any schema is created.
z.config({ jitless: true });
