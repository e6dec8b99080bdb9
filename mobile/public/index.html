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
      #welcome,
      body > [role="alert"] {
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
    <div id="too-old" role="alert" hidden>
      <p lang="tr">
        Bu tarayıcı Pulse için çok eski. Tarayıcını ya da iPhone'unu (iOS 15.4 ve üstü) güncelle.
      </p>
      <p lang="en">
        This browser is too old for Pulse. Update it, or your iPhone to iOS 15.4 or later.
      </p>
    </div>
    <div id="no-storage" role="alert" hidden>
      <p lang="tr">
        Bu tarayıcı, Pulse'un oylarını saklamasına izin vermiyor. Çerezlere ve site verilerine izin
        ver (Safari'de “Tüm Çerezleri Engelle”yi kapat), sonra sayfayı yenile.
      </p>
      <p lang="en">
        This browser blocks the storage that Pulse keeps your votes in. Allow cookies and site data
        (in Safari, turn off “Block All Cookies”), then reload.
      </p>
    </div>
    <div id="not-started" role="alert" hidden>
      <p lang="tr">Pulse açılamadı. Sayfayı yenile. Yine açılmazsa tarayıcın çok eski olabilir.</p>
      <p lang="en">
        Pulse could not start. Reload the page. If that fails too, your browser may be too old.
      </p>
    </div>
    <script async src="/app/browser-check.js"></script>
  </body>
</html>
