<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#000000" />
    <title>Drillwright</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background: #000;
        color-scheme: dark;
        scrollbar-color: #333 transparent;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid #fff;
        outline-offset: -2px;
      }
      select {
        appearance: none;
        text-overflow: ellipsis;
      }
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <noscript>Drillwright needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
