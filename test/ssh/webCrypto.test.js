// With `self` defined, the SSH library takes its ciphers from WebCrypto, as it does on a phone.
globalThis.self = globalThis;

await import('./login.test.js');
await import('./power.test.js');
