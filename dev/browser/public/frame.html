<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Wayside preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: flex;
        align-items: center;
        justify-content: center;
        gap: 40px;
        height: 100vh;
        margin: 0;
        background: #32353c;
        color: #f4efe6;
        font:
          15px/22px system-ui,
          sans-serif;
      }
      iframe {
        flex: none;
        width: 390px;
        height: min(844px, 100vh - 48px);
        border: 0;
        border-radius: 48px;
        box-shadow:
          0 0 0 10px #08090c,
          0 24px 64px #0008;
      }
      aside {
        width: 240px;
      }
      button {
        padding: 12px 20px;
        border: 0;
        border-radius: 999px;
        background: #e8743a;
        color: #14161d;
        font: inherit;
        font-weight: 600;
        cursor: pointer;
      }
    </style>
  </head>
  <body>
    <iframe src="/" title="Wayside"></iframe>
    <aside>
      <h1>Wayside</h1>
      <p>A preview of the phone app. The map, location, voice and notifications are stand-ins.</p>
      <button onclick="frames[0].wayside.openDevMenu()">Open the dev menu</button>
    </aside>
  </body>
</html>
