// Compiles the iOS and Android bundles to Hermes bytecode, which needs no native SDK.
import { join } from 'node:path';
import { CACHE } from './lib/paths';
import { expo, finished } from './lib/run';

// The Hermes compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
const output = ['--output-dir', join(CACHE, 'phone')];

await finished(expo(['export', '-p', 'ios', '-p', 'android', ...output, ...bytecode]));
