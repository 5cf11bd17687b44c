<!doctype html>
<html lang="en">
  <head>
    <meta charset="UTF-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="description" content="Face-checked attendance and visitor gate entry" />
    <link rel="icon" type="image/svg+xml" href="/favicon.svg" />
    <title>Portico</title>
  </head>
  <body>
    <div id="root"></div>
    <noscript>Portico needs JavaScript. · Portico necesita JavaScript.</noscript>
    <script type="module" src="/src/main.jsx"></script>
  </body>
</html>
