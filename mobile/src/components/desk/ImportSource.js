import { useState } from 'react';
import { LIST_LIMITS } from '@domain/lists/columns';
import { pickFile } from '../../services/deviceFiles';
import { saveServerFile } from '../../services/serverFiles';
import { formatNumber } from '../../utils/format';
import { Button, Card, Columns, FieldError, MultilineField, Text } from '../kit';

/** Where a list comes from. `onRead` gets `{file}` or `{text}`; what it throws is shown beside that choice. */
export function ImportSource({ text, onChangeText, onRead }) {
  const [problems, setProblems] = useState({});

  async function read(kind, source) {
    setProblems({});
    await onRead(source).catch((error) => setProblems({ [kind]: error.message }));
  }

  async function chooseFile() {
    const file = await pickFile();
    if (!file) return;
    if (file.size > LIST_LIMITS.megabytes * 2 ** 20) {
      setProblems({ file: `${file.name} is larger than ${LIST_LIMITS.megabytes} MB.` });
    } else {
      await read('file', { file });
    }
  }

  return (
    <Columns>
      <Card title="From a file">
        <Text>
          A railroad’s trace export or your own sheet, as CSV or XLSX. Only the car number is needed. With a track and a
          spot, the car is placed too.
        </Text>
        <Text variant="secondary">
          Up to {LIST_LIMITS.megabytes} MB and {formatNumber(LIST_LIMITS.rows)} rows. You see every row before anything
          changes.
        </Text>
        <Button title="Choose a file" icon="document-attach-outline" onPress={chooseFile} />
        {problems.file ? <FieldError error={problems.file} /> : null}
        <Button
          variant="ghost"
          title="Download the template"
          icon="download-outline"
          onPress={() => saveServerFile('/railcars/import-template', { name: 'car-list-template.csv' })}
        />
      </Card>
      <Card title="From an e-mail">
        <MultilineField
          label="Pasted text"
          hint="A whole e-mail, trace rows, or cells copied from a spreadsheet."
          autoCapitalize="none"
          autoCorrect={false}
          value={text}
          onChange={onChangeText}
          error={problems.text}
        />
        <Button
          variant="secondary"
          title="Read the text"
          onPress={() => (text.trim() ? read('text', { text }) : setProblems({ text: 'Paste the list here first' }))}
        />
      </Card>
    </Columns>
  );
}
