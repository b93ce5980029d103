<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Heemfolio</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <div id="root">
      <p style="margin-top: 40vh; text-align: center; font-family: sans-serif">
        Starting Heemfolio…
      </p>
    </div>
    <script type="module" src="./withServer.ts"></script>
  </body>
</html>
