import { shoveMoves } from '@domain/rail/arrangements.js';
import { blockersOf, spotIdOf, spotName } from '@domain/rail/layout.js';
import { nextPull } from '@domain/rail/serviceDays.js';
import { CAR_STATES, carCan, carState } from '@domain/rail/vocabulary.js';
import { hold, openSheet, resetBoard, select } from '../../context/boardStore';
import { useCan, useRecords } from '../../hooks/data';
import { CarGoodsRows } from '../goods/CarGoodsRows';
import { plural } from '../../utils/format';
import { pullAdvice } from '../cars/CarDemurrageCard';
import { ActionRow, Button, Grid, InfoRow, Sheet } from '../kit';
import { CarWords } from './CarWords';
import { arrive, depart, release, shove, SHOVE_WAYS, takeOff } from './commands';
import { describeCar } from './describe';
import { EarlierTime } from './EarlierTime';

function situationOf(records, seen, now) {
  const car = records.get('railcars', seen.id) ?? seen;
  const spot = spotIdOf(car) && records.get('spots', spotIdOf(car));
  const shoves = spot ? SHOVE_WAYS.map((way) => ({ ...way, moves: shoveMoves(records, spot, way.direction) })) : [];
  return {
    car,
    spot,
    place: spot ? spotName(records, spot.id) : CAR_STATES[carState(car)].label,
    words: describeCar(records, car, now),
    blockers: blockersOf(records, car).map((blocker) => blocker.carNumber),
    pull: carCan(car, 'release') && nextPull(records.get('yards', car.yardId), records.company.timezone, now),
    shoves: shoves.filter((way) => way.moves),
  };
}

export function CarSheet({ seen, now, onOpenCar }) {
  const { car, spot, place, words, blockers, pull, shoves } = useRecords(
    (records) => situationOf(records, seen, now),
    [seen, now],
  );
  const mayWork = useCan('cars.work');
  const verbs = [
    carCan(car, 'place') && { title: spot ? 'Move' : 'Place', variant: 'primary', onPress: () => hold([car]) },
    carCan(car, 'arrive') && { title: 'Mark arrived', onPress: () => arrive([car]) },
    carCan(car, 'release') && { title: 'Release', onPress: () => release([car]) },
    carCan(car, 'depart') && { title: 'Depart', onPress: () => depart([car]) },
    spot && { title: 'Take off spot', onPress: () => takeOff([car]) },
    spot && car.status === 'released' && { title: 'Place a car here', onPress: () => openSheet({ spot }) },
    ...shoves.map((way) => ({ title: `Shove ${way.words}`, onPress: () => shove(way.moves) })),
    spot && { title: 'Select more cars', onPress: () => select([car]) },
  ].filter(Boolean);
  const behind = `Behind ${plural(blockers.length, 'car')}: ${blockers.slice(0, 4).join(', ')}`;
  return (
    <Sheet side title={place} onClose={resetBoard} width={460}>
      <CarWords {...words} />
      {blockers.length ? (
        <InfoRow icon="lock-closed-outline" text={blockers.length > 4 ? `${behind}…` : behind} />
      ) : null}
      {car.holdReason ? <InfoRow icon="hand-left-outline" tone="amber" text={car.holdReason} /> : null}
      {pull ? <InfoRow icon="time-outline" text={pullAdvice(pull)} /> : null}
      <CarGoodsRows car={car} />
      {mayWork ? (
        <>
          <Grid wideColumns={2}>
            {verbs.map((verb) => (
              <Button key={verb.title} variant="secondary" {...verb} />
            ))}
          </Grid>
          <EarlierTime />
        </>
      ) : null}
      <ActionRow icon="document-text-outline" title="Details and history" onPress={() => onOpenCar(car)} />
    </Sheet>
  );
}
