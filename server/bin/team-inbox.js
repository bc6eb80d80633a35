#!/usr/bin/env node
import { runCommandLine } from "../src/cli/program.js";

await runCommandLine(process.argv);
