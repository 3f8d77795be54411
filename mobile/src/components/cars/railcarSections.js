import { CarPhotos, Inspections } from '../crew/Inspections';
import { DisputeRecord } from '../desk/DisputeRecord';
import { CarGoodsRows } from '../goods/CarGoodsRows';

/** More cards for Railcar detail, below its details. Each gets `{car}`, and returns null when it has nothing to say. */
export const RAILCAR_SECTIONS = [CarGoodsRows, Inspections, CarPhotos, DisputeRecord];
