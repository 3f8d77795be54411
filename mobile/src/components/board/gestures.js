import { can } from '@domain/permissions.js';
import { carOn, placedCarOn } from '@domain/rail/layout.js';
import { hold, openSheet, resetBoard, toggleHeld, useBoard } from '../../context/boardStore';
import { useSession } from '../../context/sessionStore';
import { toast } from '../kit';
import { currentRecords, makeRoom, placeCut } from './commands';

// What a tap or a drag means. These take ids and read the stores, so that memoised cells need no handlers as props.

const mayWork = () => can(useSession.getState().user.role, 'cars.work');

export const openCar = (carId) => openSheet({ car: currentRecords().get('railcars', carId) });
export const pickUp = (carId) => hold([currentRecords().get('railcars', carId)]);

export function pressWaitingCar(carId) {
  if (mayWork()) toggleHeld(currentRecords().get('railcars', carId));
  else openCar(carId);
}

async function putDown(held, spot) {
  const single = held.length === 1 && held[0];
  if (single && carOn(currentRecords(), spot.id)?.id === single.id) return resetBoard();
  const placed = placedCarOn(currentRecords(), spot.id);
  return single && placed ? makeRoom(single, spot, placed) : placeCut(held, spot);
}

export function pressSpot(spotId) {
  const { held, selecting } = useBoard.getState();
  const spot = currentRecords().get('spots', spotId);
  const car = carOn(currentRecords(), spotId);
  if (selecting) {
    if (car) toggleHeld(car);
  } else if (held.length) putDown(held, spot).catch(toast.error);
  else if (car) openSheet({ car });
  else if (mayWork()) openSheet({ spot });
}
