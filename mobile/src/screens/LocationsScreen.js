import { useState } from 'react';
import { compareCodes, filledAt, locationsOf } from '@domain/goods/locations.js';
import { AREA_KINDS } from '@domain/goods/vocabulary.js';
import { AreaSheet, LocationSheet } from '../components/goods/LocationSheets';
import { Button, Card, Grid, ProgressBar, Row, Screen, Section, Stack, Text } from '../components/kit';
import { useRecords, useYard } from '../hooks/data';
import { formatNumber, formatQuantity, plural } from '../utils/format';

function areasOf(records, yardId) {
  const locations = locationsOf(records, yardId).map((location) => ({
    ...location,
    filled: filledAt(records, location),
    itemCount: records.by('items', 'locationId', location.id).length,
  }));
  return records
    .by('areas', 'yardId', yardId)
    .map((area) => ({ area, locations: locations.filter((location) => location.areaId === area.id) }))
    .sort((a, b) => compareCodes(a.area.name, b.area.name));
}

function Fill({ location: { retired, capacity, capacityUnit, filled, itemCount } }) {
  if (retired) return <Text variant="secondary">No longer in use</Text>;
  if (!capacity) return <Text variant="secondary">{itemCount ? plural(itemCount, 'item') : 'Empty'}</Text>;
  const label = `${formatNumber(filled.toFixed())} of ${formatQuantity(capacity, capacityUnit)}`;
  return (
    <ProgressBar
      value={filled.toNumber()}
      max={Number(capacity)}
      tone={filled.gt(capacity) ? 'red' : 'green'}
      label={label}
      showLabel
    />
  );
}

export default function LocationsScreen() {
  const yard = useYard();
  const areas = useRecords((records) => areasOf(records, yard.id), [yard.id]);
  const [areaForm, setAreaForm] = useState(null);
  const [locationForm, setLocationForm] = useState(null);
  const addArea = { label: 'New area', onPress: () => setAreaForm({ yardId: yard.id }) };
  const empty = {
    icon: 'location-outline',
    title: 'No locations yet',
    message: 'Start with an area: an open lot, a warehouse or a container depot. Then add its rows, bays or slots.',
    action: { ...addArea, label: 'Add an area' },
  };

  return (
    <>
      <Screen subtitle={yard.name} fab={areas.length > 0 && addArea} empty={!areas.length && empty}>
        {areas.map(({ area, locations }) => (
          <Section key={area.id} title={area.name} action={{ label: 'Edit', onPress: () => setAreaForm({ area }) }}>
            <Row between>
              <Text variant="secondary">{`${AREA_KINDS[area.kind].label} · ${plural(locations.length, 'location')}`}</Text>
              <Button
                small
                variant="secondary"
                icon="add"
                title="Add locations"
                onPress={() => setLocationForm({ area })}
              />
            </Row>
            <Grid>
              {locations.map((location) => (
                <Card key={location.id} onPress={() => setLocationForm({ area, location })}>
                  <Stack gap="xs">
                    <Text variant="code">{location.code}</Text>
                    <Fill location={location} />
                  </Stack>
                </Card>
              ))}
            </Grid>
          </Section>
        ))}
      </Screen>
      {areaForm ? <AreaSheet {...areaForm} onClose={() => setAreaForm(null)} /> : null}
      {locationForm ? <LocationSheet {...locationForm} onClose={() => setLocationForm(null)} /> : null}
    </>
  );
}
