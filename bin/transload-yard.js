#!/usr/bin/env node
import { runCommandLine } from '../backend/cli/index.js';

await runCommandLine(process.argv.slice(2));
