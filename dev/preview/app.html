<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Nazori</title>
    <link rel="icon" href="./icon.svg" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
        flex-direction: column;
      }
      #splash {
        position: fixed;
        inset: 0;
        display: grid;
        place-content: center;
        background: #8852e0;
      }
      /* A phone's scroll indicators take no layout space, and its text fields have no focus ring. */
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="splash"><img src="./icon.svg" alt="Nazori is starting" width="128" /></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
