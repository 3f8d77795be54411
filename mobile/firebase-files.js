const { existsSync } = require('node:fs');
const { resolve } = require('node:path');

const folder = resolve(__dirname, process.env.FIREBASE_DIR || '.');
const ifPresent = (name) => (existsSync(resolve(folder, name)) ? resolve(folder, name) : undefined);

const android = ifPresent('google-services.json');
const ios = ifPresent('GoogleService-Info.plist');

/** Crash reports are built in only when the operator has supplied a Firebase project's files. */
module.exports = { android, ios, isSetUp: Boolean(android || ios) };
