export function printText(text) {
  const frame = document.body.appendChild(document.createElement('iframe'));
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  const page = frame.contentDocument.body.appendChild(document.createElement('pre'));
  page.style.cssText = 'white-space: pre-wrap; font-size: 11pt';
  page.textContent = text;
  frame.contentWindow.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
  frame.contentWindow.print();
}
