import { z } from 'zod';

// zod otherwise compiles each object schema with `new Function`, which Hermes has to parse at run time.
// A schema reads this setting when it is created, so an entry point imports this module first.
z.config({ jitless: true });
