<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="description" content="A city guide that ranks venues by real people's votes." />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="/app/favicon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: light-dark(#f2f3f5, #111214);
      }
      #root {
        display: flex;
      }
      #welcome {
        margin: auto;
        padding: 16px;
        font:
          15px/1.2 system-ui,
          sans-serif;
        text-align: center;
      }
    </style>
  </head>
  <body>
    <noscript>Pulse needs JavaScript. Pulse için JavaScript gerekli.</noscript>
    <div id="root">
      <!-- Something to read until the app has loaded, when the reader's language is not yet known. -->
      <div id="welcome">
        <h1>Pulse</h1>
        <p lang="tr">Şehrin en iyi mekânları, gerçek oylarla.</p>
        <p lang="en">The city's best places, by real people's votes.</p>
      </div>
    </div>
  </body>
</html>
