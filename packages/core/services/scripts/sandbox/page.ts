import { WORKER_RUNTIME } from './workerRuntime';

/** A worker that is made from a blob inherits its page's policy, and has no window to navigate. */
const POLICY = "default-src 'none'; script-src 'unsafe-inline'; worker-src blob:";

/** The script is part of the worker's own source, so the engine gives the line of a syntax error too. */
const BEFORE_SCRIPT = `(${WORKER_RUNTIME})(async () => {\n`;
const LINES_BEFORE_SCRIPT = BEFORE_SCRIPT.split('\n').length - 1;

/** Runs one script in a worker, and passes messages between it and the app. Its host gives it no origin. */
export const SANDBOX_PAGE = String.raw`<!doctype html>
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<script>
  const tellApp = (message) => window.ReactNativeWebView.postMessage(JSON.stringify(message));
  const linesInStack = (stack) => Array.from(stack.matchAll(/blob:\S*:(\d+):\d+/g), (frame) => Number(frame[1]));
  let worker;

  function start(code) {
    function fail(message, workerLines) {
      worker.terminate();
      const line = workerLines.map((line) => line - ${LINES_BEFORE_SCRIPT}).find((line) => line > 0);
      // A bracket that is left open is noticed only after the script's last line.
      tellApp({ kind: 'failed', message, line: line && Math.min(line, code.split('\n').length) });
    }

    const source = new Blob([${JSON.stringify(BEFORE_SCRIPT)}, code, '\n});'], { type: 'text/javascript' });
    worker = new Worker(URL.createObjectURL(source));
    worker.onmessage = ({ data }) => {
      if (data.kind === 'failed') fail(data.message, linesInStack(data.stack));
      else tellApp(data);
    };
    worker.onerror = (event) => {
      event.preventDefault();
      fail(event.message?.replace(/^Uncaught /, '') ?? 'The script could not be started.', [event.lineno]);
    };
  }

  function receive({ data }) {
    const message = JSON.parse(data);
    if (message.kind === 'start') start(message.code);
    else if (message.kind === 'stop') worker.terminate();
    else worker.postMessage(message);
  }

  // The web view sends its event to the window on iOS and to the document on Android. Capturing hears both.
  addEventListener('message', receive, { capture: true });
  addEventListener('error', ({ message }) => tellApp({ kind: 'failed', message }));
  tellApp({ kind: 'ready' });
</script>`;
