<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <title>Noticebook</title>
    <meta name="color-scheme" content="light dark" />
    <meta
      name="theme-color"
      content="#0C121D"
      media="(prefers-color-scheme: dark)" />
    <meta name="theme-color" content="#FFF9EE" />
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background-color: #fff9ee;
        /* Disables pull-to-refresh, which would reload the page during a capture. */
        overscroll-behavior-y: none;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background-color: #0c121d;
        }
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Noticebook needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
