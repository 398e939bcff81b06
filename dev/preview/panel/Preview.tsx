import { useCallback, useRef, useState, type ReactElement } from 'react';
import type { PreviewPhone } from '../phone/preview-phone';
import { Panel } from './Panel';

/** The phone's page in a frame, beside the panel that controls it. */
export function Preview(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement | null>(null);
  const [phone, setPhone] = useState<PreviewPhone>();
  const [hasKeyboard, setHasKeyboard] = useState(false);

  const attachFrame = useCallback((frame: HTMLIFrameElement | null) => {
    frameRef.current = frame;
    frame?.addEventListener('phoneready', () => {
      setPhone(frame.contentWindow?.phone);
      frame.focus();
    });
  }, []);

  async function handleRestart(): Promise<void> {
    await phone?.flush();
    frameRef.current?.contentWindow?.location.reload();
  }

  return (
    <main>
      <iframe
        ref={attachFrame}
        title="Phone"
        src={hasKeyboard ? '/phone.html?keyboard' : '/phone.html'}
      />
      {phone && (
        <Panel
          phone={phone}
          hasKeyboard={hasKeyboard}
          onKeyboardChange={setHasKeyboard}
          onRestart={handleRestart}
        />
      )}
    </main>
  );
}
