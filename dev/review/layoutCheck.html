<!DOCTYPE html>
<html lang="ro">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Cubulici layout check</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./layoutCheck.tsx"></script>
  </body>
</html>
