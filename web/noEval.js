// The page's security policy forbids eval, which zod tries as each schema is made.
// zod reads this when it loads, so that it need not load before the first screen.
globalThis.__zod_globalConfig = { jitless: true };
