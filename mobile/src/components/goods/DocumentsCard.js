import { DOCUMENT_KINDS, DOCUMENT_LIMIT, MAX_DOCUMENT_BYTES } from '@domain/goods/vocabulary.js';
import { useCan, useOnline, usePending, useServerQuery } from '../../hooks/data';
import { pickFile } from '../../services/deviceFiles';
import { http } from '../../services/http';
import { saveServerFile } from '../../services/serverFiles';
import { Button, Card, choose, confirm, ErrorState, IconButton, Loading, Row, Stack, Text } from '../kit';

const UPLOAD_MS = 120_000;
const KINDS = Object.entries(DOCUMENT_KINDS).map(([value, { label }]) => ({ value, label, variant: 'secondary' }));

export function DocumentsCard({ shipmentId }) {
  const url = `/shipments/${shipmentId}/documents`;
  const mayManage = useCan('shipments.manage');
  const pending = usePending(shipmentId);
  const reachable = useOnline() && !pending;
  const { data, loading, error, refetch } = useServerQuery(url, { enabled: !pending });

  async function add() {
    const file = await pickFile();
    if (!file) return;
    if (file.size > MAX_DOCUMENT_BYTES) throw new Error(DOCUMENT_LIMIT);
    const kind = await choose({ title: 'What kind of document is it?', message: file.name, choices: KINDS });
    if (!kind) return;
    const form = new FormData();
    form.append('file', file.part);
    await http.request({ method: 'POST', url, params: { kind }, data: form, timeout: UPLOAD_MS });
    await refetch();
  }

  async function remove({ id, name }) {
    if (!(await confirm({ title: `Remove ${name}?`, confirmLabel: 'Remove', danger: true }))) return;
    await http.request({ method: 'DELETE', url: `/documents/${id}` });
    await refetch();
  }

  return (
    <Card title="Documents">
      {loading ? <Loading /> : null}
      {error && reachable ? <ErrorState error={error} onRetry={refetch} /> : null}
      {data?.items.map((document) => (
        <Row key={document.id}>
          <Stack gap="xs" style={{ flex: 1 }}>
            <Text variant="strong">{document.name}</Text>
            <Text variant="secondary">{DOCUMENT_KINDS[document.kind].label}</Text>
          </Stack>
          <IconButton
            icon="download-outline"
            label={`Save ${document.name}`}
            onPress={() => saveServerFile(`/documents/${document.id}/file`, { name: document.name })}
          />
          {mayManage ? (
            <IconButton icon="trash-outline" label={`Remove ${document.name}`} onPress={() => remove(document)} />
          ) : null}
        </Row>
      ))}
      {reachable ? null : <Text variant="secondary">Documents need a connection.</Text>}
      {reachable && data?.items.length === 0 ? <Text variant="secondary">{`None yet. ${DOCUMENT_LIMIT}.`}</Text> : null}
      {mayManage ? (
        <Button small variant="secondary" icon="attach" title="Add a document" disabled={!reachable} onPress={add} />
      ) : null}
    </Card>
  );
}
