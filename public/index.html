<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <!-- The browser itself refuses any request to another origin. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'self' blob: data: 'unsafe-inline' 'unsafe-eval'"
    />
    <meta name="theme-color" content="#FAF6F2" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #faf6f2;
      }
      #root {
        display: flex;
      }
      /* Fields draw their own focus edge. */
      input:focus-visible,
      textarea:focus-visible,
      [tabindex='-1']:focus-visible {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>Friendship Notebook needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
