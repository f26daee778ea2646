<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#000000" />
    <meta name="description" content="Plan a season, build practices, draw drills and see who is coming." />
    <title>Drillwright</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/favicon.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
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
      /* A black inner ring keeps the white outline visible on a gold control. */
      :is(button, [role='radio'], [role='checkbox']):focus-visible {
        box-shadow: inset 0 0 0 4px #000;
      }
      /* Scrolls a focused control clear of the floating tab bar. */
      main :focus-visible {
        scroll-margin-bottom: 112px;
      }
      select {
        appearance: none;
        font-family: inherit;
        text-overflow: ellipsis;
      }
      textarea {
        field-sizing: content;
      }
      /* Appears only on a slow first download. The app's first render removes it. */
      #splash {
        margin: auto;
        color: #a9a9a9;
        font-size: 15px;
        text-align: center;
        animation: fade-in 200ms 800ms backwards;
      }
      #splash img {
        border-radius: 20px;
      }
      @keyframes fade-in {
        from {
          opacity: 0;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Drillwright needs JavaScript.</noscript>
    <div id="root">
      <div id="splash" role="status">
        <img src="/icon-192.png" alt="" width="96" height="96" />
        <p>Opening Drillwright…</p>
      </div>
    </div>
  </body>
</html>
