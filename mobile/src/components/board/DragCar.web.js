import { useEffect } from 'react';
import { resetBoard } from '../../context/boardStore';
import { pickUp, pressSpot } from './gestures';

const CAR_DRAG = 'application/x-railcar';
const FILL = { flexGrow: 1, display: 'grid', gridTemplateColumns: 'minmax(0, 1fr)', minWidth: 0 };

const carriesCar = (event) => event.dataTransfer.types.includes(CAR_DRAG);

/** Lets the car `carId` be dragged from here, and a car be dropped on `spotId`. */
export function DragCar({ carId, spotId, children }) {
  const source = carId && {
    draggable: true,
    onDragStart(event) {
      event.dataTransfer.setData(CAR_DRAG, carId);
      // Chromium gives a drag up when the page changes inside this event.
      setTimeout(() => pickUp(carId));
    },
    onDragEnd: (event) => event.dataTransfer.dropEffect === 'none' && resetBoard(),
  };
  const target = spotId && {
    onDragOver: (event) => carriesCar(event) && event.preventDefault(),
    onDrop: (event) => carriesCar(event) && pressSpot(spotId),
  };
  return (
    <div style={FILL} {...source} {...target}>
      {children}
    </div>
  );
}

/** Escape calls `cancel`, unless it is closing a dialog. */
export function useEscape(cancel) {
  useEffect(() => {
    const onKey = (event) => event.key === 'Escape' && !document.querySelector('[aria-modal="true"]') && cancel();
    document.addEventListener('keydown', onKey);
    return () => document.removeEventListener('keydown', onKey);
  }, [cancel]);
}
