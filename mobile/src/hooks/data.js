// Everything that a screen needs to read and change data; see "Data in the app" in docs/architecture.md.
export { chooseYard } from '../context/yardStore';
export { serverNow } from '../context/syncStore';
export { perform, performAndWait } from '../services/workspace';
export { useNow } from './useNow';
export { isPending, useCan, useCompany, usePending, useRecords, useUser, useYard, useYards } from './useRecords';
export { withPending } from './useRecords';
export { useRecord, useServerList, useServerQuery } from './useServerData';
export { useOnline, useSyncState } from './useSyncState';
