<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="description" content="A city guide that ranks venues by real people's votes." />
    <title>%WEB_TITLE%</title>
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
    </style>
  </head>
  <body>
    <noscript>Pulse needs JavaScript. Pulse için JavaScript gerekli.</noscript>
    <div id="root"></div>
  </body>
</html>
