<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; style-src 'unsafe-inline'"
    />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Keyhop</title>
    <style>
      body {
        display: grid;
        place-content: center;
        min-height: 100dvh;
        margin: 0;
        font:
          1rem/1.5 system-ui,
          sans-serif;
        text-align: center;
      }
      main {
        max-width: 22rem;
        padding: 1.5rem;
      }
      h1 {
        margin: 0;
        font-size: 1.5rem;
      }
      a {
        display: block;
        margin-top: 1.5rem;
        padding: 0.875rem 1.5rem;
        border-radius: 0.875rem;
        background: CanvasText;
        color: Canvas;
        font-weight: 600;
        text-decoration: none;
      }
      a:active {
        opacity: 0.8;
      }
    </style>
  </head>
  <body>
    <main>
      {{if .IsAuthorized}}
      <h1>Almost done</h1>
      <p>Go back to Keyhop to finish connecting your account.</p>
      {{else}}
      <h1>Account not connected</h1>
      <p>
        Nothing was shared with Keyhop. You can try again from Integrations.
      </p>
      {{end}}
      <a href="{{.AppURL}}">Return to Keyhop</a>
    </main>
  </body>
</html>
