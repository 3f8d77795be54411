import { inspections, photos, tasks } from './crew.js';
import { areas, items, locations, movements } from './inventory.js';
import { invoices } from './invoices.js';
import { commodities, companies, contracts, customers, users } from './office.js';
import { railcarEvents, railcars } from './railcars.js';
import { containers, documents, shipmentLines, shipments } from './shipments.js';
import { switchLists } from './switchLists.js';
import { blueFlags, spots, tracks, yards } from './yard.js';

// Rows are saved in this order, so a table comes after every table that it refers to.
export const TABLES = {
  companies,
  users,
  customers,
  commodities,
  contracts,
  yards,
  tracks,
  spots,
  blueFlags,
  shipments,
  shipmentLines,
  documents,
  railcars,
  railcarEvents,
  tasks,
  inspections,
  photos,
  switchLists,
  areas,
  locations,
  containers,
  items,
  movements,
  invoices,
};
