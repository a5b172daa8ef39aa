<!doctype html>
<html lang="de" translate="no">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="format-detection" content="telephone=no" />
    <meta name="theme-color" content="#0a7ea4" />
    <title>Lounge</title>
    <link rel="icon" href="/icon-32.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background: var(--floor);
      }
      html.dark {
        color-scheme: dark;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Lays an element out as React Native does. */
      :where(.box) {
        display: flex;
        flex-direction: column;
        flex-shrink: 0;
        align-content: flex-start;
        align-items: stretch;
        min-width: 0;
        min-height: 0;
        text-align: start;
        white-space: pre-wrap;
        overflow-wrap: break-word;
      }
      #not-loaded {
        margin: auto;
        padding: 1.5rem;
        max-width: 32rem;
        font:
          1rem/1.5 system-ui,
          sans-serif;
      }
      .loads #not-loaded {
        display: none;
      }
    </style>
  </head>
  <body>
    <noscript>Bitte JavaScript einschalten. Lütfen JavaScript'i aç.</noscript>
    <div id="root">
      <!-- Under a proxy's sub-path no script is found. Anywhere else, the first one hides this. -->
      <div id="not-loaded">
        <p>
          Die App konnte nicht geladen werden. Sie braucht einen eigenen Hostnamen wie
          lounge.example.com und läuft nicht unter einem Pfad wie example.com/lounge.
        </p>
        <p lang="tr">
          Uygulama yüklenemedi. lounge.example.com gibi kendine ait bir alan adı gerekir;
          example.com/lounge gibi bir alt yolda çalışmaz.
        </p>
        <p lang="en">
          The app could not be loaded. It needs its own host name, such as lounge.example.com, and
          does not run under a path such as example.com/lounge.
        </p>
      </div>
    </div>
  </body>
</html>
