import { updateCars } from '../../domain/actions/carBatches.js';
import { arrangeCars, placeCar, undoAction } from '../../domain/actions/placement.js';
import * as actions from '../../domain/actions/railcars.js';
import { carView } from '../../domain/rail/views.js';
import { CAR_STATUSES } from '../../domain/rail/vocabulary.js';
import { choice, id, optional, text } from '../../domain/shapes.js';
import { listCars } from '../crud/railcars.js';
import { pageQuery, pageShape } from '../schemas/common.js';
import { car, carResult, carsResult } from '../schemas/railcars.js';

const filters = {
  yardId: optional(id),
  status: optional(choice(CAR_STATUSES)),
  customerId: optional(id),
  commodityId: optional(id),
  shipmentId: optional(id),
  q: optional(text(40)),
  sort: optional(choice(['createdAt', 'carNumber', 'arrivedAt', 'departedAt'])),
  direction: optional(choice(['asc', 'desc'])),
};

export default function railcarRoutes(api) {
  api.view(
    '/railcars',
    { summary: 'List car visits, newest first', query: { ...filters, ...pageQuery }, reply: pageShape(car) },
    listCars,
  );
  api.view('/railcars/:id', { summary: 'One car visit with its demurrage', reply: car }, (tx, input) =>
    tx.run((records) => carView(records, records.need('railcars', input.id), tx.now)),
  );

  const { addCar, updateCar, arriveCar, releaseCar, departCar, removeCar, correctCar } = actions;
  for (const action of [addCar, updateCar, placeCar, arriveCar, releaseCar, departCar, removeCar, correctCar]) {
    api.action(action, { reply: carResult });
  }
  const { arriveCars, releaseCars, departCars } = actions;
  for (const action of [arrangeCars, arriveCars, releaseCars, departCars, updateCars, undoAction]) {
    api.action(action, { reply: carsResult });
  }
}
