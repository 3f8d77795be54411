import { useState } from 'react';
import { deleteSwitchList, sendSwitchList } from '@domain/actions/switchLists';
import { flagsToClear, LIST_STATUSES, sectionsOf } from '@domain/switching/lines';
import { listText, serviceDayName } from '@domain/switching/listText';
import { SendListSheet } from '../components/desk/SendListSheet';
import { FlagBanners, SwitchLine } from '../components/desk/SwitchLine';
import { Banner, Button, Card, confirm, Facts, PendingBadge, Pill, Row, Screen } from '../components/kit';
import { isPending, perform, useCan, useRecord, useRecords } from '../hooks/data';
import { shareText } from '../services/deviceFiles';
import { printText } from '../services/printText';
import { saveServerFile } from '../services/serverFiles';
import { formatDateTime } from '../utils/format';

const OUTCOMES = {
  done: { label: 'Done', tone: 'green', icon: 'checkmark' },
  missed: { label: 'Missed', tone: 'red' },
};

const mailNotice = ({ state, to, error }) =>
  ({
    sending: { tone: 'grey', icon: 'mail-outline', title: `Being e-mailed to ${to}` },
    sent: { tone: 'green', icon: 'checkmark-circle', title: `E-mailed to ${to}` },
    failed: { tone: 'red', title: `The e-mail to ${to} was not sent`, message: error },
  })[state];

function DraftButtons({ list, navigation }) {
  async function markSent() {
    const message = 'Do this when you have phoned, faxed or handed it over. It cannot be changed afterwards.';
    if (await confirm({ title: 'Mark the list as sent?', message, confirmLabel: 'Mark as sent' })) {
      await perform(sendSwitchList, { id: list.id });
    }
  }

  async function remove() {
    if (!(await confirm({ title: 'Delete this draft?', confirmLabel: 'Delete', danger: true }))) return;
    await perform(deleteSwitchList, { id: list.id });
    navigation.goBack();
  }

  return (
    <>
      <Button
        small
        variant="secondary"
        title="Change the plan"
        icon="create-outline"
        onPress={() => navigation.navigate('SwitchPlan', { listId: list.id })}
      />
      <Button small variant="secondary" title="Mark as sent" icon="checkmark" onPress={markSent} />
      <Button small variant="dangerOutline" title="Delete" icon="trash-outline" onPress={remove} />
    </>
  );
}

export default function SwitchListScreen({ navigation, route }) {
  const records = useRecords((all) => all);
  const { id } = route.params;
  const { data: list, error, refetch } = useRecord('switchLists', id, `/switch-lists/${id}`);
  const mayManage = useCan('railDesk.manage');
  const mayTick = useCan('cars.work');
  const [sending, setSending] = useState(false);
  if (!list) return <Screen loading={!error} error={error} onRetry={refetch} />;

  const yard = records.get('yards', list.yardId);
  const pending = isPending(list.id);
  const isOpen = list.status !== 'worked';
  const isDraft = list.status === 'draft';
  const pdf = `/switch-lists/${list.id}/pdf`;
  const sendButton = mayManage && isOpen && (
    <Button
      key="send"
      variant={isDraft ? 'primary' : 'secondary'}
      title={list.mail ? 'E-mail again' : 'E-mail to the railroad'}
      icon="mail-outline"
      onPress={() => setSending(true)}
    />
  );
  const tickButton = mayTick && isOpen && (
    <Button
      key="tick"
      variant={isDraft && mayManage ? 'secondary' : 'primary'}
      title="Tick off"
      icon="checkbox-outline"
      onPress={() => navigation.navigate('TickOff', { id: list.id })}
    />
  );
  const buttons = (isDraft ? [sendButton, tickButton] : [tickButton, sendButton]).filter(Boolean);

  return (
    <Screen subtitle={yard.name} width="form" footer={buttons.length > 0 && buttons}>
      <Card
        title={serviceDayName(list.serviceDate)}
        right={pending ? <PendingBadge pending /> : <Pill {...LIST_STATUSES[list.status]} />}
      >
        <Facts
          facts={[
            yard.railroadName && { label: 'Railroad', value: yard.railroadName },
            list.sentAt && !pending && { label: 'Sent', value: formatDateTime(list.sentAt) },
            list.workedAt && {
              label: 'Ticked off',
              value: `${formatDateTime(list.workedAt)}, ${records.get('users', list.workedBy).name}`,
            },
            list.note && { label: 'Note to the railroad', value: list.note, full: true },
          ]}
        />
        <Row wrap>
          <Button
            small
            variant="secondary"
            title="Print"
            icon="print-outline"
            onPress={() => printText(listText(records, list))}
          />
          <Button
            small
            variant="secondary"
            title="PDF"
            icon="document-outline"
            onPress={() => saveServerFile(pdf, { name: `switch-list-${list.serviceDate}.pdf` })}
          />
          <Button
            small
            variant="secondary"
            title="Share as text"
            icon="share-outline"
            onPress={() => shareText(listText(records, list))}
          />
          {mayManage && isDraft ? <DraftButtons list={list} navigation={navigation} /> : null}
        </Row>
      </Card>
      {list.mail ? <Banner {...mailNotice(list.mail)} /> : null}
      {isOpen ? <FlagBanners flags={flagsToClear(records, list.yardId)} /> : null}
      {sectionsOf(list.lines).map(({ title, lines }) => (
        <Card key={title} title={title} flush>
          {lines.map((line) => (
            <SwitchLine key={line.railcarId} line={line} right={line.outcome && <Pill {...OUTCOMES[line.outcome]} />} />
          ))}
        </Card>
      ))}
      {sending ? <SendListSheet list={list} yard={yard} onClose={() => setSending(false)} /> : null}
    </Screen>
  );
}
