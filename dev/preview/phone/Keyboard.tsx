import type { ReactElement } from 'react';
import type { FakePhone } from '../../../test/fakes';

const KEYBOARD_HEIGHT = 280;
const KEY_ROWS = ['1234567890', 'qwertyuiop', 'asdfghjkl', 'zxcvbnm⌫', ', .'];

function isTextField(target: EventTarget | null): boolean {
  return target instanceof Element && target.matches(':read-write');
}

/** Raises the keyboard while a text field has the focus. */
export function attachKeyboard(phone: FakePhone): void {
  function updateHeight(focusedElement: EventTarget | null): void {
    phone.update({
      keyboardHeight: isTextField(focusedElement) ? KEYBOARD_HEIGHT : 0,
    });
  }
  document.addEventListener('focusin', event => updateHeight(event.target));
  document.addEventListener('focusout', event =>
    updateHeight(event.relatedTarget),
  );
  // On Android, a press on a button leaves the focus, and so the layout, as it is.
  document.addEventListener('mousedown', event => {
    if (!isTextField(event.target)) {
      event.preventDefault();
    }
  });
}

function typeKey(key: string): void {
  document.execCommand(key === '⌫' ? 'delete' : 'insertText', false, key);
}

export function Keyboard({ height }: { height: number }): ReactElement {
  return (
    <div className="keyboard" aria-hidden style={{ height }}>
      {KEY_ROWS.map(row => (
        <div key={row}>
          {[...row].map(key => (
            <span key={key} data-text={key} onClick={() => typeKey(key)} />
          ))}
        </div>
      ))}
    </div>
  );
}
