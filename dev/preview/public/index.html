<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Pilgrim Gate Finder preview</title>
    <link rel="icon" href="/images/favicon.svg" />
    <link rel="stylesheet" href="/panel.css" />
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/preview/panel/main.bundle?platform=web"></script>
  </body>
</html>
