<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Civar</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <div id="app"></div>
    <aside id="panel" aria-label="Preview controls"></aside>
    <script type="module" src="./main.js"></script>
  </body>
</html>
