<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="robots" content="noindex, nofollow" />
    <meta name="referrer" content="no-referrer" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FAFAFA" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#242424" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <style>
      :root {
        --canvas: #ffffff;
        --focus-ring: #94540a;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --canvas: #242424;
          --focus-ring: #efa04e;
        }
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        background: var(--canvas);
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Lexend's weights are separate families, which must not be emboldened again. */
      * {
        font-synthesis-weight: none;
      }
      :focus-visible {
        outline: 2px solid var(--focus-ring);
        outline-offset: 2px;
      }
      /* Only code puts the focus here, as on a dialog's title. */
      [tabindex='-1']:focus-visible {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript. 此应用需要启用 JavaScript。</noscript>
    <div id="root"></div>
  </body>
</html>
