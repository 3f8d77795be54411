import * as Print from 'expo-print';

/** Opens the system's print dialog on plain text. It needs no signal. */
export function printText(text) {
  const escaped = text.replace(/[&<]/g, (character) => `&#${character.charCodeAt(0)};`);
  return Print.printAsync({ html: `<pre style="white-space: pre-wrap; font-size: 11pt">${escaped}</pre>` });
}
