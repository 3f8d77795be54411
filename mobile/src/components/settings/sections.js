import { ConnectionsSection } from '../connections/ConnectionsSection';

/** The cards of Settings, between the company's details and Sign out. A section returns null to stay hidden. */
export const SETTINGS_SECTIONS = [ConnectionsSection];
