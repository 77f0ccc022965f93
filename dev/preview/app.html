<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Doseline</title>
  </head>
  <body>
    <script type="module" src="./app/main.tsx"></script>
  </body>
</html>
