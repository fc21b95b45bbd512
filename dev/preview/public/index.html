<!doctype html>
<html lang="id">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Lajur</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background: #0a0704;
      }
      /* The transform confines fixed-position sheets to the phone-width column. */
      html body {
        max-width: 480px;
        margin: 0 auto;
        overflow: hidden;
        transform: translateZ(0);
      }
      #root {
        display: flex;
      }
      /* Tailwind's reset would override the colour that react-native-web sets. */
      html body :placeholder-shown,
      html body ::placeholder {
        color: var(--placeholderTextColor);
      }
      input:focus,
      textarea:focus {
        outline: none;
      }
    </style>
    <script src="/settings.js"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
