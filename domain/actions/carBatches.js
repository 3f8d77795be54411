import { z } from 'zod';
import { editDetails } from '../rail/visits.js';
import { id, list, whenAndWhere } from '../shapes.js';
import { defineAction } from './define.js';
import { carDetails, carsName, carsReply } from './railcars.js';

const { customerId, commodityId, carType, loadState, dueOutDate } = carDetails;

export const updateCars = defineAction({
  route: 'POST /railcars/update',
  permission: 'cars.work',
  summary: 'Give several cars the same details',
  returns: 'carsResult',
  shape: z.object({
    railcarIds: list(id).min(1, 'Choose a car'),
    customerId,
    commodityId,
    carType,
    loadState,
    dueOutDate,
    ...whenAndWhere,
  }),
  describe: (records, input) => `Change ${carsName(records, input.railcarIds)}`,
  apply(records, { railcarIds, ...details }, act) {
    const cars = railcarIds.map((carId) => editDetails(records, records.need('railcars', carId), details, act));
    return carsReply(records, cars, act);
  },
});
