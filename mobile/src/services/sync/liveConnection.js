const RETRY_MS = 2000;
// The server says where the company stands every 15 seconds.
const SILENCE_MS = 40_000;

/** Keeps a WebSocket to the server open. Gives `{wake, close}`; `wake` reconnects without waiting. */
export function connectLive({ serverUrl, token, onMessage, onDown }) {
  let socket = null;
  let timer;
  let closed = false;

  function drop() {
    clearTimeout(timer);
    if (!socket) return;
    socket.onclose = socket.onmessage = null;
    socket.close();
    socket = null;
  }

  function retry() {
    drop();
    onDown();
    timer = setTimeout(open, RETRY_MS * (1 + Math.random()));
  }

  function expectMessage() {
    clearTimeout(timer);
    timer = setTimeout(retry, SILENCE_MS);
  }

  function open() {
    drop();
    if (closed) return;
    if (!token()) {
      timer = setTimeout(open, RETRY_MS);
      return;
    }
    socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/live`);
    socket.onopen = ({ target }) => target.send(token());
    socket.onmessage = ({ data }) => {
      expectMessage();
      onMessage(JSON.parse(data));
    };
    socket.onclose = retry;
    expectMessage();
  }

  open();
  return {
    wake: () => socket ?? open(),
    close() {
      closed = true;
      drop();
    },
  };
}
