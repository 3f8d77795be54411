import { chromium } from '@playwright/test';
import { findOnPath, inRoot, isExecutable, node, run } from './run.js';

export const PLAYWRIGHT = inRoot('node_modules', '@playwright', 'test', 'cli.js');

const findChromium = () =>
  process.env.CHROMIUM_PATH ||
  findOnPath('chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable') ||
  chromium.executablePath();

export const chromiumLaunchOptions = () => ({
  executablePath: findChromium(),
  args: ['--disable-background-networking', '--disable-component-update', '--disable-quic', '--disable-sync'],
});

export async function installChromium() {
  if (isExecutable(findChromium())) return;
  if (process.env.CHROMIUM_PATH) throw new Error(`CHROMIUM_PATH is not a program: ${process.env.CHROMIUM_PATH}`);
  console.log('No Chromium on PATH or in CHROMIUM_PATH. Downloading Playwright’s own…');
  await run(node(PLAYWRIGHT, 'install', '--no-shell', 'chromium'));
}
