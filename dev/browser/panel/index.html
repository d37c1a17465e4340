<!doctype html>
<html lang="en" style="background: #17141c">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Moonwren preview</title>
    <link rel="icon" href="../icon.svg" />
    <link rel="stylesheet" href="../fonts.css" />
    <link rel="stylesheet" href="./panel.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
