<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Stillpond</title>
    <style>
      html,
      body,
      #root {
        display: flex;
        flex: 1;
        height: 100%;
        margin: 0;
        overflow: hidden;
      }

      /* Stands in for the splash screen. Phones do not hint text. */
      body {
        background: #2b8583;
        text-rendering: geometricPrecision;
        user-select: none;
      }
      body:not([data-ready]) #root {
        opacity: 0;
      }

      /* A phone draws no focus ring on a dialog's title. */
      [role='heading'] {
        outline: none;
      }

      /* Gives react-native-web's switch the shape of a phone's. */
      div:has(> input[role='switch']) {
        width: 50px !important;
        height: 30px !important;

        > div:first-child {
          height: 100%;
          border-radius: 15px !important;
        }
        > div:nth-child(2) {
          width: 26px !important;
          height: 26px !important;
          margin: 2px !important;
          background: #fff !important;
        }
        &:has(:checked) > div:nth-child(2) {
          margin-left: -28px !important;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
