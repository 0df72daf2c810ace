<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Pilgrim Gate Finder</title>
    <link rel="icon" href="/images/favicon.svg" />
    <link rel="stylesheet" href="/phone.css" />
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/preview/phone/main.bundle?platform=web"></script>
  </body>
</html>
