import { useState } from 'react';
import { cancelShipment, closeLineShort, deleteShipment } from '@domain/actions/shipments.js';
import { isTouched, leftOn } from '@domain/goods/shipments.js';
import { CONTAINER_STATUSES, DIRECTIONS, SHIPMENT_STATUSES } from '@domain/goods/vocabulary.js';
import { CAR_STATES, carState, LOAD_STATES } from '@domain/rail/vocabulary.js';
import { progressOf } from '../components/goods/common';
import { ShipmentChecklist } from '../components/goods/Checklists';
import { DocumentsCard } from '../components/goods/DocumentsCard';
import { ContainerSheet } from '../components/goods/ContainerSheet';
import { HandleSheet } from '../components/goods/HandleSheet';
import { routeOf } from '../components/goods/ShipmentCard';
import {
  ActionRow,
  askReason,
  Button,
  Card,
  Columns,
  confirm,
  Facts,
  PendingBadge,
  Pill,
  ProgressBar,
  Row,
  Screen,
  Stack,
  Text,
  Timeline,
} from '../components/kit';
import { perform, useCan, useUser } from '../hooks/data';
import { useShipment } from '../hooks/useShipment';
import { PhotoStrip } from '../components/crew/PhotoStrip';
import { formatDateTime } from '../utils/format';

function stepsOf({ status, createdAt, arrivedAt, startedAt, endedAt }) {
  const cancelled = status === 'cancelled';
  const times = {
    planned: createdAt,
    arrived: arrivedAt,
    in_progress: startedAt,
    [cancelled ? status : 'completed']: endedAt,
  };
  return Object.entries(times)
    .filter(([, at]) => at || !endedAt)
    .map(([key, at]) => ({
      key,
      title: SHIPMENT_STATUSES[key].label,
      tone: SHIPMENT_STATUSES[key].tone,
      time: at && formatDateTime(at),
      upcoming: !at,
    }));
}

function Line({ line, workable, verb, onHandle }) {
  async function closeShort() {
    const reason = await askReason({
      title: 'Close this line short?',
      message: 'The rest will no longer be expected.',
      confirmLabel: 'Close short',
    });
    if (reason) await perform(closeLineShort, { id: line.id, reason });
  }
  return (
    <Stack gap="sm">
      <Text variant="strong">{line.commodity.name}</Text>
      <ProgressBar
        value={Number(line.handledQty)}
        max={Number(line.quantity)}
        tone="green"
        label={progressOf(line, line.commodity)}
        showLabel
      />
      {line.shortReason ? <Text variant="secondary">{`Closed short: ${line.shortReason}`}</Text> : null}
      {workable ? (
        <Row>
          {onHandle ? <Button small title={verb} onPress={onHandle} /> : null}
          <Button small variant="secondary" title="Close short" onPress={closeShort} />
        </Row>
      ) : null}
    </Stack>
  );
}

function EndButtons({ shipment, navigation }) {
  const { id, reference, status, createdBy } = shipment;
  const mine = useUser().id === createdBy;
  const mayDelete = (useCan('setup.manage') || mine) && status === 'planned';
  const asked = (verb) =>
    confirm({
      title: `${verb} ${reference}?`,
      message: 'Its cars stay on the list.',
      confirmLabel: `${verb} shipment`,
      cancelLabel: 'Keep it',
      danger: true,
    });
  async function remove() {
    if (!(await asked('Delete'))) return;
    await perform(deleteShipment, { id });
    navigation.goBack();
  }
  return (
    <Row wrap>
      <Button
        variant="dangerOutline"
        title="Cancel shipment"
        onPress={async () => (await asked('Cancel')) && perform(cancelShipment, { id })}
      />
      {mayDelete ? <Button variant="dangerOutline" title="Delete draft" onPress={remove} /> : null}
    </Row>
  );
}

export default function ShipmentScreen({ navigation, route }) {
  const { id } = route.params;
  const { shipment, pending, loading, error, refetch } = useShipment(id);
  const mayWork = useCan('goods.work');
  const mayManage = useCan('shipments.manage');
  const [handled, setHandled] = useState(null);
  const [containerForm, setContainerForm] = useState(null);
  if (!shipment) return <Screen loading={loading} error={error} onRetry={refetch} />;

  const { lines, railcars, containers, inPlay } = shipment;
  const { verb } = DIRECTIONS[shipment.direction];
  const openLines = mayWork && inPlay ? lines.filter((line) => leftOn(line).gt(0)) : [];
  return (
    <Screen
      title={shipment.reference}
      subtitle={shipment.customer?.name}
      actions={[
        mayManage &&
          inPlay && {
            label: 'Edit',
            icon: 'create-outline',
            onPress: () => navigation.navigate('ShipmentForm', { id }),
          },
      ]}
      footer={
        openLines.length === 1 ? (
          <Button title={verb} icon="cube-outline" onPress={() => setHandled(openLines[0])} />
        ) : null
      }
    >
      <Columns>
        <Stack gap="lg">
          <Card>
            <Row>
              <Pill {...SHIPMENT_STATUSES[shipment.status]} />
              <PendingBadge pending={pending} />
            </Row>
            <Facts
              facts={[
                { label: 'Direction', value: routeOf(shipment) },
                { label: 'Expected', value: formatDateTime(shipment.expectedAt) },
                shipment.notes && { label: 'Notes', value: shipment.notes, full: true },
              ]}
            />
          </Card>
          <Card title="Lines">
            {lines.map((line) => (
              <Line
                key={line.id}
                line={line}
                verb={verb}
                workable={openLines.includes(line)}
                onHandle={openLines.length > 1 && (() => setHandled(line))}
              />
            ))}
          </Card>
          {railcars.map((car) => (
            <ActionRow
              key={car.id}
              icon="train-outline"
              title={car.carNumber}
              subtitle={LOAD_STATES[car.loadState]?.label}
              right={<Pill {...CAR_STATES[carState(car)]} />}
              onPress={() => navigation.navigate('Railcar', { id: car.id })}
            />
          ))}
          {containers.map((container) => (
            <ActionRow
              key={container.id}
              icon="albums-outline"
              title={container.isoNumber}
              subtitle={[container.sizeType, container.code].filter(Boolean).join(' · ')}
              right={<Pill {...CONTAINER_STATUSES[container.status]} />}
              disabled={!mayWork || !container.inPlay}
              onPress={() => setContainerForm({ container })}
            />
          ))}
          {mayWork && inPlay && shipment.mode === 'container' ? (
            <Button variant="secondary" icon="add" title="Add a container" onPress={() => setContainerForm({})} />
          ) : null}
        </Stack>
        <Stack gap="lg">
          <Card title="Status">
            <Timeline items={stepsOf(shipment)} />
          </Card>
          <ShipmentChecklist shipment={shipment} />
          <DocumentsCard shipmentId={id} />
          <PhotoStrip ownerType="shipment" ownerId={id} />
          {mayManage && inPlay && !lines.some(isTouched) ? (
            <EndButtons shipment={shipment} navigation={navigation} />
          ) : null}
        </Stack>
      </Columns>
      {handled ? <HandleSheet shipment={shipment} line={handled} onClose={() => setHandled(null)} /> : null}
      {containerForm ? (
        <ContainerSheet shipment={shipment} {...containerForm} onClose={() => setContainerForm(null)} />
      ) : null}
    </Screen>
  );
}
