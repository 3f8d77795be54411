import { allowsHazmat, servesKind } from '@domain/rail/fit';
import { spotName } from '@domain/rail/layout';
import { useRecords } from '../../hooks/data';
import { PickerSheet } from '../kit';

const PLANNER = 'planner';
const STAY = 'stay';

function spotOptions(records, plan, line, pins) {
  const car = records.get('railcars', line.railcarId);
  const kind = records.get('commodities', car?.commodityId)?.kind;
  const isFree = ({ id, before, after, outOfService }) =>
    !outOfService && !(before && before.id === after?.id) && !pins.some((pin) => pin.spotId === id);
  const optionFor = ({ id, after }) => {
    const spot = records.get('spots', id);
    const cautions = [
      !servesKind(spot, kind) && 'Does not serve this commodity',
      !allowsHazmat(spot, line) && 'Not meant for hazmat',
      after && `Planned for ${after.carNumber}`,
    ];
    return { value: id, label: spotName(records, id), detail: cautions.filter(Boolean).join('. ') || 'Free' };
  };
  return plan.tracks
    .flatMap((track) => track.spots.filter((spot) => isFree(spot) && spot.id !== line.spotId))
    .map(optionFor);
}

/** Lets the clerk overrule one line. `onPins` gets the new pins, with which the rest is planned again. */
export function ChangeLineSheet({ plan, line, pins, onPins, onClose }) {
  const records = useRecords((all) => all);
  const pin = pins.find((each) => each.railcarId === line.railcarId);
  const others = pins.filter((each) => each !== pin);
  const options = [
    pin && { value: PLANNER, label: 'Let the planner choose' },
    line.kind === 'place' && { value: line.spotId, label: `Pin to ${spotName(records, line.spotId)}` },
    { value: STAY, label: line.kind === 'pull' ? 'Do not pull it this time' : 'Leave it waiting' },
    ...(line.kind === 'pull' ? [] : spotOptions(records, plan, line, others)),
  ];

  function pick(value) {
    const spotId = value === STAY ? null : value;
    onPins(value === PLANNER ? others : [...others, { railcarId: line.railcarId, spotId }]);
    onClose();
  }

  return (
    <PickerSheet
      title={`Change ${line.carNumber}`}
      options={options.filter(Boolean)}
      value={pin && (pin.spotId ?? STAY)}
      onPick={pick}
      onClose={onClose}
    />
  );
}
