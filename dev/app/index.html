<!doctype html>
<html lang="pt">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <title>Sulear</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./page.css" />
    <script src="/config.js" vite-ignore></script>
    <script type="module" src="./main.tsx"></script>
  </head>
  <body>
    <main id="phone"></main>
    <aside id="inbox"></aside>
  </body>
</html>
