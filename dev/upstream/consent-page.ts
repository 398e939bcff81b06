import { html, raw } from 'hono/html';

import { TEST_LOGINS } from './logins';
import type { StandInProvider } from './provider';

const STYLES = `
  :root { color-scheme: light dark; --line: light-dark(#d5d8de, #3a3e46); }
  * { box-sizing: border-box; }
  body { margin: 0; font: 16px/1.45 system-ui, sans-serif;
    background: light-dark(#fff, #15171b); color: light-dark(#191c21, #eceef2); }
  header { padding: 16px 24px; background: var(--brand); color: #fff; font-weight: 700; font-size: 18px; }
  main { max-width: 440px; margin: 0 auto; padding: 24px; }
  h1 { margin: 0 0 8px; font-size: 22px; line-height: 1.25; }
  ul { margin: 0 0 20px; padding-left: 20px; }
  fieldset { margin: 0 0 20px; padding: 0; border: 0; }
  legend { padding: 0; font-weight: 600; }
  label { display: flex; align-items: center; gap: 14px; margin-top: 8px; padding: 10px 14px;
    border: 1px solid var(--line); border-radius: 12px; cursor: pointer; }
  label:has(:checked) { border-color: currentColor; }
  input { width: 20px; height: 20px; margin: 0; accent-color: var(--brand); }
  small { display: block; font-size: 14px; color: light-dark(#565c67, #aab0bb); }
  .actions { display: flex; flex-direction: row-reverse; gap: 12px; margin-bottom: 16px; }
  button { flex: 1; min-height: 48px; border: 1px solid var(--line); border-radius: 24px;
    background: none; color: inherit; font: inherit; font-weight: 600; cursor: pointer; }
  button[value='allow'] { border: 0; background: var(--brand); color: #fff; }
  button:active { opacity: 0.8; }
`;

/** The form has no action, so it posts to its own URL and keeps the authorization request's query. */
export function renderConsentPage(
  provider: StandInProvider,
): ReturnType<typeof html> {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Connect ${provider.name}</title>
        <style>
          ${raw(STYLES)}
        </style>
      </head>
      <body style="--brand: ${provider.brandColor}">
        <header>${provider.name}</header>
        <main>
          <h1>Allow Keyhop to read your account?</h1>
          <ul>
            ${provider.permissions.map(permission => html`<li>${permission}</li>`)}
          </ul>
          <form method="post">
            <fieldset>
              <legend>Choose a test login</legend>
              ${TEST_LOGINS.map(
                ({ id, name, description }, index) =>
                  html`<label>
                    <input
                      type="radio"
                      name="login"
                      value="${id}"
                      ${index === 0 && 'checked'}
                    />
                    <span>${name}<small>${description}</small></span>
                  </label>`,
              )}
            </fieldset>
            <div class="actions">
              <button name="decision" value="allow">Allow</button>
              <button name="decision" value="deny">Deny</button>
            </div>
          </form>
          <small
            >This is a local stand-in. Nothing is sent to
            ${provider.name}.</small
          >
        </main>
      </body>
    </html>`;
}
