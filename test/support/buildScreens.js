import buildOnce from '../screens/buildOnce.js';

// Done before tests that run side by side, each of which would otherwise start a build.
await buildOnce();
