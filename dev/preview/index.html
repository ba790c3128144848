<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>DealDori</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #2b261f;
      }
      #phone {
        display: flex;
        height: 100%;
        max-width: 430px;
        margin: auto;
        overflow: clip;
      }
      input,
      textarea {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="phone"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
