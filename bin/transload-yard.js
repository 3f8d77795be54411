#!/usr/bin/env node
import { readSettings } from '../backend/core/settings.js';
import { serve } from '../backend/server.js';

const app = await serve(readSettings());
console.log(`Transload Yard is at ${app.settings.publicUrl}/app/`);
