<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Sheaf</title>
    <style>
      body {
        margin: 0;
        background: #34343b;
      }
      #root {
        display: flex;
        height: 100dvh;
        overflow: hidden;
      }
      /* The transform makes each of these the containing block of its fixed-position sheets. */
      body > div {
        position: fixed;
        inset: 0;
        max-width: 480px;
        margin: auto;
        transform: translateZ(0);
        pointer-events: none;
      }
      body > div > * {
        pointer-events: auto;
      }
      /* A phone keeps the layout of a covered screen. `display: none` would discard it. */
      #root [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        content-visibility: hidden;
      }
      input,
      textarea {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <aside id="launcher" aria-label="Phone home screen"></aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
