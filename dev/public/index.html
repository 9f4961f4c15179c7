<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Wakemark</title>
    <style>
      html {
        height: 100%;
        background: #2a303d;
      }
      /* A phone-width column. The transform keeps fixed-position sheets inside it. */
      body {
        max-width: 430px;
        height: 100%;
        margin: 0 auto;
        overflow: hidden;
        transform: translate(0);
      }
      #root {
        display: flex;
        height: 100%;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
