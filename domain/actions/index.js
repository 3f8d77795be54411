import * as accounting from './accounting.js';
import * as blueFlags from './blueFlags.js';
import * as checks from './checks.js';
import * as carBatches from './carBatches.js';
import * as company from './company.js';
import * as contracts from './contracts.js';
import * as customers from './customers.js';
import * as invoices from './invoices.js';
import * as placement from './placement.js';
import * as railcars from './railcars.js';
import * as containers from './containers.js';
import * as locations from './locations.js';
import * as shipments from './shipments.js';
import * as stock from './stock.js';
import * as tasks from './tasks.js';
import * as switchLists from './switchLists.js';
import * as tracks from './tracks.js';
import * as yards from './yards.js';

const SUBJECTS = [
  // One line a subject.
  accounting,
  blueFlags,
  checks,
  carBatches,
  company,
  contracts,
  customers,
  invoices,
  placement,
  railcars,
  containers,
  locations,
  shipments,
  stock,
  tasks,
  switchLists,
  tracks,
  yards,
];

/** Every action by its exported name. Devices store that name in their queues, so a released one never changes. */
export const ACTIONS = Object.fromEntries(
  SUBJECTS.flatMap((subject) => Object.entries(subject)).filter(([, value]) => value.path && value.permission),
);
