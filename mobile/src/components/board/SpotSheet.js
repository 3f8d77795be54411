import { useRef, useState } from 'react';
import { CAR_NUMBER_HINT, parseCarNumber } from '@domain/carNumber.js';
import { spotsForCut } from '@domain/rail/arrangements.js';
import { carFilter } from '@domain/rail/carFilter.js';
import { closure, warningsFor } from '@domain/rail/fit.js';
import { liveCar, placedCarOn, spotIdOf, spotName } from '@domain/rail/layout.js';
import { likelyMeant } from '@domain/rail/queue.js';
import { CAR_STATES, carState } from '@domain/rail/vocabulary.js';
import { resetBoard, timeOfWrite, useBoard } from '../../context/boardStore';
import { useRecords } from '../../hooks/data';
import { AskCrewToSpot } from '../crew/AskCrewToSpot';
import { ActionRow, Banner, Button, confirm, FieldError, IconButton, Sheet, Text, TextField } from '../kit';
import { currentRecords, nameOfCars, placeCut } from './commands';
import { describeCar } from './describe';
import { EarlierTime } from './EarlierTime';

const OFFERED = 30;

function detailOf(records, car, now) {
  if (!car.id) return 'New to the yard';
  const { customer, cargo, clock, hazmat, holdLabel } = describeCar(records, car, now);
  const where = spotIdOf(car) ? `Now on ${spotName(records, spotIdOf(car))}` : CAR_STATES[carState(car)].label;
  return [where, customer, cargo, clock, hazmat, holdLabel].filter(Boolean).join(' · ');
}

/** Fills an empty spot with one car, or with a cut that starts there. */
export function SpotSheet({ spot, queue, now }) {
  const [cut, setCut] = useState([]);
  const [text, setText] = useState('');
  const [error, setError] = useState(null);
  const [failure, setFailure] = useState(null);
  const field = useRef(null);
  const at = useBoard((state) => state.at);

  const typedNumber = parseCarNumber(text);
  const candidates = [...queue.waiting, ...queue.expected];
  const placeOf = (car) => cut.findIndex((one) => one.carNumber === car.carNumber);
  const view = useRecords((records) => {
    const spots = spotsForCut(records, cut, spot);
    const rowOf = (car) => {
      const target = spots?.[placeOf(car)];
      const warnings = target ? warningsFor(records, car, target).map(({ message }) => message) : [];
      return { car, target, detail: detailOf(records, car, now), warnings };
    };
    const offered = candidates.filter(carFilter({ q: text.trim() })).slice(0, OFFERED);
    const typed = cut.filter((car) => !offered.some((one) => one.id === car.id));
    const placed = placedCarOn(records, spot.id);
    return {
      title: spotName(records, spot.id),
      obstacle:
        closure(records, spot, timeOfWrite(at))?.message ?? (placed && `${placed.carNumber} is on this spot now`),
      rows: [...typed, ...offered].map(rowOf),
      meant: typedNumber ? likelyMeant(records, candidates, typedNumber).slice(0, 2) : [],
    };
  });

  const withCar = (car) => (placeOf(car) < 0 ? [...cut, car] : cut);
  const withTyped = () => withCar(liveCar(currentRecords(), typedNumber) ?? { carNumber: typedNumber });
  function list(cars) {
    setCut(cars);
    setText('');
    setError(null);
    setFailure(null);
  }
  function addTyped() {
    if (typedNumber) list(withTyped());
    else setError(CAR_NUMBER_HINT);
    field.current.focus();
  }
  async function place() {
    if (!typedNumber && (text.trim() || !cut.length)) return setError(CAR_NUMBER_HINT);
    return placeCut(typedNumber ? withTyped() : cut, spot).catch((refusal) => setFailure(refusal.message));
  }
  async function close() {
    const typedWork = cut.some((car) => !car.id);
    const question = { title: 'Discard the typed numbers?', confirmLabel: 'Discard', danger: true };
    if (!typedWork || (await confirm(question))) resetBoard();
  }

  const chosen = typedNumber ? withTyped() : cut;
  const footer = (
    <>
      <FieldError error={failure} />
      <Button title={chosen.length ? `Place ${nameOfCars(chosen)}` : 'Place'} onPress={place} />
    </>
  );
  return (
    <Sheet side tall title={view.title} subtitle="One car, or a whole cut in order" onClose={close} footer={footer}>
      {view.obstacle ? <Banner tone="red" title={view.obstacle} /> : null}
      <TextField
        label="Car number"
        placeholder="ABCX 123456"
        value={text}
        error={error}
        onChange={setText}
        onEnter={addTyped}
        inputRef={field}
        autoFocus={!candidates.length}
        autoCapitalize="characters"
        autoCorrect={false}
        blurOnSubmit={false}
        maxLength={30}
        right={<IconButton icon="add" label="Add to the cut" onPress={addTyped} />}
      />
      {view.meant.map((car) => (
        <Banner
          key={car.id}
          icon="help-circle"
          title={`Did you mean ${car.carNumber}?`}
          onPress={() => list(withCar(car))}
        />
      ))}
      {view.rows.map(({ car, target, detail, warnings }) => (
        <ActionRow
          key={car.carNumber}
          title={car.carNumber}
          subtitle={
            <>
              {detail}
              {warnings.map((warning) => (
                <Text key={warning} variant="label" tone="amber">{`\n${warning}`}</Text>
              ))}
            </>
          }
          selected={placeOf(car) >= 0}
          right={placeOf(car) >= 0 && <Text variant="label">{target ? `Spot ${target.position}` : 'No room'}</Text>}
          onPress={() => list(placeOf(car) < 0 ? withCar(car) : cut.filter((one) => one.carNumber !== car.carNumber))}
        />
      ))}
      {candidates.length > OFFERED ? <Text variant="secondary">Type the last digits to find other cars.</Text> : null}
      {cut.length === 1 && cut[0].id ? <AskCrewToSpot car={cut[0]} spot={spot} onAsk={resetBoard} /> : null}
      <EarlierTime />
    </Sheet>
  );
}
