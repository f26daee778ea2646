import * as z from 'zod';

// The site's Content-Security-Policy forbids the `new Function` that zod would compile schemas with.
z.config({ jitless: true });
