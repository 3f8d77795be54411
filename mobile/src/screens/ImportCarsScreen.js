import { useRef, useState } from 'react';
import { ImportPreview } from '../components/desk/ImportPreview';
import { ImportSource } from '../components/desk/ImportSource';
import { Banner, Button, Screen, toast } from '../components/kit';
import { useOnline, useYard } from '../hooks/data';
import { importCarList } from '../services/railDesk';
import { plural } from '../utils/format';

export default function ImportCarsScreen({ navigation }) {
  const yard = useYard();
  const online = useOnline();
  const [text, setText] = useState('');
  const [shown, setShown] = useState(null);
  const [rereading, setRereading] = useState(false);
  const latestRequest = useRef(null);

  async function preview(request) {
    latestRequest.current = request;
    const result = await importCarList({ ...request, dryRun: true });
    if (latestRequest.current === request) setShown({ request, result });
  }

  function choose(choices) {
    setRereading(true);
    preview({ ...shown.request, ...choices })
      .catch(toast.error)
      .finally(() => setRereading(false));
  }

  if (shown?.request.yardId !== yard.id) {
    return (
      <Screen subtitle={yard.name}>
        {online ? null : <Banner title="Importing needs a connection" message="What you paste stays here meanwhile." />}
        <ImportSource text={text} onChangeText={setText} onRead={(source) => preview({ yardId: yard.id, ...source })} />
      </Screen>
    );
  }

  const { request, result, applied } = shown;
  const changes = result.counts.created + result.counts.updated;
  const apply = async () => setShown({ request, result: await importCarList(request), applied: true });
  const main = applied ? (
    <Button title="Plan the switch" icon="git-branch-outline" onPress={() => navigation.navigate('SwitchPlan')} />
  ) : (
    <Button
      title={changes ? `Import ${plural(changes, 'car')}` : 'Nothing to import'}
      disabled={!changes || Boolean(result.dateQuestion)}
      loading={rereading}
      onPress={apply}
    />
  );
  const footer = (
    <>
      {main}
      <Button variant="secondary" title="Another list" onPress={() => setShown(null)} />
    </>
  );
  return (
    <Screen
      scroll={false}
      width="full"
      subtitle={`${request.file?.name ?? 'Pasted text'} into ${yard.name}`}
      footer={footer}
    >
      <ImportPreview preview={result} onChoose={applied ? undefined : choose} />
    </Screen>
  );
}
