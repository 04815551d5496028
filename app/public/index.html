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
    <link
      rel="icon"
      href="data:image/svg+xml;base64,PHN2ZyB4bWxucz0iaHR0cDovL3d3dy53My5vcmcvMjAwMC9zdmciIHZpZXdCb3g9Ii01MCAtNTAgMTAwIDEwMCI+PHJlY3QgeD0iLTUwIiB5PSItNTAiIHdpZHRoPSIxMDAiIGhlaWdodD0iMTAwIiByeD0iMjIiIGZpbGw9IiMyNDI0MjQiLz48ZyB0cmFuc2Zvcm09InNjYWxlKDAuODQpIj48Y2lyY2xlIHI9IjI0IiBmaWxsPSIjRUZBMDRFIi8+PHJlY3QgeD0iLTEwIiB5PSItNTAiIHdpZHRoPSIyMCIgaGVpZ2h0PSIyMCIgcng9IjEwIiBmaWxsPSIjOEU5QTdDIiB0cmFuc2Zvcm09InJvdGF0ZSgwKSIvPjxyZWN0IHg9Ii0xMCIgeT0iLTUwIiB3aWR0aD0iMjAiIGhlaWdodD0iMjAiIHJ4PSI0LjUiIGZpbGw9IiM4RTlBN0MiIHRyYW5zZm9ybT0icm90YXRlKDYwKSIvPjxyZWN0IHg9Ii0xMCIgeT0iLTUwIiB3aWR0aD0iMjAiIGhlaWdodD0iMjAiIHJ4PSIxMCIgZmlsbD0iIzhFOUE3QyIgdHJhbnNmb3JtPSJyb3RhdGUoMTIwKSIvPjxyZWN0IHg9Ii0xMCIgeT0iLTUwIiB3aWR0aD0iMjAiIGhlaWdodD0iMjAiIHJ4PSI0LjUiIGZpbGw9IiM4RTlBN0MiIHRyYW5zZm9ybT0icm90YXRlKDE4MCkiLz48cmVjdCB4PSItMTAiIHk9Ii01MCIgd2lkdGg9IjIwIiBoZWlnaHQ9IjIwIiByeD0iMTAiIGZpbGw9IiM4RTlBN0MiIHRyYW5zZm9ybT0icm90YXRlKDI0MCkiLz48cmVjdCB4PSItMTAiIHk9Ii01MCIgd2lkdGg9IjIwIiBoZWlnaHQ9IjIwIiByeD0iNC41IiBmaWxsPSIjOEU5QTdDIiB0cmFuc2Zvcm09InJvdGF0ZSgzMDApIi8+PC9nPjwvc3ZnPgo="
      type="image/svg+xml"
    />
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
      /* The splash, until the app covers it. */
      #root {
        display: flex;
        background: url('data:image/svg+xml;base64,PHN2ZyB4bWxucz0iaHR0cDovL3d3dy53My5vcmcvMjAwMC9zdmciIHZpZXdCb3g9Ii01MCAtNTAgMTAwIDEwMCI+PHJlY3QgeD0iLTUwIiB5PSItNTAiIHdpZHRoPSIxMDAiIGhlaWdodD0iMTAwIiByeD0iMjIiIGZpbGw9IiMyNDI0MjQiLz48ZyB0cmFuc2Zvcm09InNjYWxlKDAuODQpIj48Y2lyY2xlIHI9IjI0IiBmaWxsPSIjRUZBMDRFIi8+PHJlY3QgeD0iLTEwIiB5PSItNTAiIHdpZHRoPSIyMCIgaGVpZ2h0PSIyMCIgcng9IjEwIiBmaWxsPSIjOEU5QTdDIiB0cmFuc2Zvcm09InJvdGF0ZSgwKSIvPjxyZWN0IHg9Ii0xMCIgeT0iLTUwIiB3aWR0aD0iMjAiIGhlaWdodD0iMjAiIHJ4PSI0LjUiIGZpbGw9IiM4RTlBN0MiIHRyYW5zZm9ybT0icm90YXRlKDYwKSIvPjxyZWN0IHg9Ii0xMCIgeT0iLTUwIiB3aWR0aD0iMjAiIGhlaWdodD0iMjAiIHJ4PSIxMCIgZmlsbD0iIzhFOUE3QyIgdHJhbnNmb3JtPSJyb3RhdGUoMTIwKSIvPjxyZWN0IHg9Ii0xMCIgeT0iLTUwIiB3aWR0aD0iMjAiIGhlaWdodD0iMjAiIHJ4PSI0LjUiIGZpbGw9IiM4RTlBN0MiIHRyYW5zZm9ybT0icm90YXRlKDE4MCkiLz48cmVjdCB4PSItMTAiIHk9Ii01MCIgd2lkdGg9IjIwIiBoZWlnaHQ9IjIwIiByeD0iMTAiIGZpbGw9IiM4RTlBN0MiIHRyYW5zZm9ybT0icm90YXRlKDI0MCkiLz48cmVjdCB4PSItMTAiIHk9Ii01MCIgd2lkdGg9IjIwIiBoZWlnaHQ9IjIwIiByeD0iNC41IiBmaWxsPSIjOEU5QTdDIiB0cmFuc2Zvcm09InJvdGF0ZSgzMDApIi8+PC9nPjwvc3ZnPgo=')
          center / 72px no-repeat;
      }
      /* Lexend's weights are separate families, which must not be emboldened again. */
      * {
        font-synthesis-weight: none;
      }
      /* Weighs nothing, so that a control can move its own ring. */
      :where(:focus-visible) {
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
