<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, user-scalable=no" />
    <!-- content-security-policy -->
    <title>PDF map</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        touch-action: none;
        -webkit-user-select: none;
        user-select: none;
      }
      canvas {
        position: fixed;
        top: 0;
        left: 0;
        transform-origin: 0 0;
      }
    </style>
  </head>
  <body>
    <!-- scripts -->
  </body>
</html>
