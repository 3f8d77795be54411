import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { arriveCar, departCar, releaseCar, removeCar } from '@domain/actions/railcars.js';
import { invalid } from '@domain/errors.js';
import { carCan } from '@domain/rail/vocabulary.js';
import { hold } from '../../context/boardStore';
import { chooseYard, serverNow } from '../../hooks/data';
import { Button, DateTimeField, FormSheet, Row, SegmentedField, useShapeForm } from '../kit';
import { performWithUndo } from './carChanges';

const STEPS = {
  arrive: { label: 'Mark arrived', done: 'arrived', action: arriveCar },
  release: { label: 'Release', done: 'released', action: releaseCar },
  depart: { label: 'Depart', done: 'departed', action: departCar },
};

function EarlierStepSheet({ car, verbs, onClose }) {
  const form = useShapeForm({
    defaultValues: { verb: verbs[0], at: serverNow() },
    async onSubmit({ verb, at }) {
      if (!at) throw invalid('Required', 'at');
      const { action, done } = STEPS[verb];
      await performWithUndo(action, { id: car.id, at, ...(verb === 'arrive' && { typed: true }) }, done);
      onClose();
    },
  });
  const options = verbs.map((verb) => ({ value: verb, label: STEPS[verb].label }));
  return (
    <FormSheet visible form={form} title="Record at an earlier time" subtitle={car.carNumber} onClose={onClose}>
      <SegmentedField name="verb" label="What happened" options={options} />
      <DateTimeField name="at" label="When" />
    </FormSheet>
  );
}

function PlaceButton({ car }) {
  const navigation = useNavigation();
  function pickUp() {
    chooseYard(car.yardId);
    hold([car]);
    navigation.navigate('Tracks');
  }
  const title = car.trackId ? 'Move on the board' : 'Place on the board';
  return <Button title={title} icon="git-commit-outline" variant="secondary" onPress={pickUp} />;
}

/** The steps that a car's state allows, the usual next one first. Each can be undone, so none asks first. */
export function CarSteps({ car }) {
  const [earlierVerbs, setEarlierVerbs] = useState(null);
  const verbs = Object.keys(STEPS).filter((verb) => carCan(car, verb));
  const take = ({ action, done }) => performWithUndo(action, { id: car.id }, done);
  return (
    <>
      {verbs.length ? (
        <Row wrap>
          {verbs.map((verb, index) => (
            <Button
              key={verb}
              title={STEPS[verb].label}
              variant={index ? 'secondary' : 'primary'}
              style={{ flexGrow: 1 }}
              onPress={() => take(STEPS[verb])}
            />
          ))}
          {carCan(car, 'remove') ? (
            <Button
              title="Remove"
              variant="dangerOutline"
              onPress={() => take({ action: removeCar, done: 'removed' })}
            />
          ) : null}
        </Row>
      ) : null}
      {carCan(car, 'place') ? <PlaceButton car={car} /> : null}
      {verbs.length ? (
        <Button
          small
          title="It happened earlier"
          icon="time-outline"
          variant="ghost"
          onPress={() => setEarlierVerbs(verbs)}
        />
      ) : null}
      {earlierVerbs ? <EarlierStepSheet car={car} verbs={earlierVerbs} onClose={() => setEarlierVerbs(null)} /> : null}
    </>
  );
}
