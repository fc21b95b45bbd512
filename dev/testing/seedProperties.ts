/** Fixes the fast-check seed, so a property test fails the same way on every machine. */
import fc from 'fast-check';

fc.configureGlobal({ seed: 14080 });
