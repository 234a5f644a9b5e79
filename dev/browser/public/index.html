<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Wayside</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/generated/leaflet.css" />
    <script>
      // A desktop window shows the app inside a phone-sized frame.
      if (window === top && innerWidth > 480) location.replace('/frame.html');
    </script>
    <style>
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
        scrollbar-width: none;
      }
      #root {
        display: flex;
        flex-direction: column;
      }
      /* A phone draws neither scroll bars nor focus rings around text fields. */
      #root * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      /* A browser reports env(safe-area-inset-*) as 0, so an element that asks gets a phone's values. */
      [style*='safe-area-inset'] {
        padding: 54px 0 26px !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
