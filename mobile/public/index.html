<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Transload Yard</title>
    <link rel="icon" href="/app/favicon.png" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: #0f3d26;
      }
      #root {
        display: flex;
      }
      /* Two rings, so that focus shows on the green header and on white alike. */
      :is(a, button, [tabindex='0']):not(input, textarea):focus-visible {
        outline: 2px solid #0f172a;
        outline-offset: -2px;
        box-shadow: inset 0 0 0 4px #fbbf24;
      }
    </style>
  </head>
  <body>
    <noscript>Transload Yard needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
