<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <link rel="icon" href="/favicon.svg" />
    <title>Nightreel</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: black;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      /* Phones draw no permanent scroll bars and no focus ring on text fields. */
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      /* A multiline text field grows with its content, as on a phone. */
      textarea {
        field-sizing: content;
      }
      /* A covered screen keeps its layout, as on a phone. Without it, a list
         measures each row as 0 and renders all of them. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
