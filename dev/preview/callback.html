<!doctype html>
<!-- The preview's OAuth redirect URI. BrowserSheet reads the code from this page's address. -->
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <title>Returning to Doseline</title>
  </head>
  <body></body>
</html>
