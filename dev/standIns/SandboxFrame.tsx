import type { SandboxProps } from '@core/services/scripts/sandbox/messages';
import { SANDBOX_PAGE } from '@core/services/scripts/sandbox/page';
import { useLayoutEffect, useRef } from 'react';

/** What the phone's web view gives its page. */
const BRIDGE = `<script>window.ReactNativeWebView = { postMessage: (text) => parent.postMessage(text, '*') };</script>`;

/** Hosts the real sandbox page in a frame that has no origin. */
export function SandboxFrame({ onMessage }: SandboxProps) {
  const frame = useRef<HTMLIFrameElement>(null);

  useLayoutEffect(() => {
    const receive = ({ source, data }: MessageEvent<string>) => {
      const page = frame.current?.contentWindow;
      if (page && source === page) onMessage(data, (reply) => page.postMessage(reply, '*'));
    };
    window.addEventListener('message', receive);
    return () => window.removeEventListener('message', receive);
  }, [onMessage]);

  return <iframe ref={frame} hidden title="Script sandbox" sandbox="allow-scripts" srcDoc={BRIDGE + SANDBOX_PAGE} />;
}
