import account from './account';
import billing from './billing';
import board from './board';
import crew from './crew';
import customers from './customers';
import desk from './desk';
import goods from './goods';
import links from './links';
import railcars from './railcars';
import setup from './setup';

/** Every screen of the app. See "Add a screen" in docs/app-kit.md. */
export const ROUTES = [account, board, railcars, crew, goods, desk, customers, billing, setup, links].flat();
