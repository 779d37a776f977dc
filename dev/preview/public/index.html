<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Sotto</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <div id="app"></div>
    <details id="dev-drawer">
      <summary aria-label="Dev panel">Dev</summary>
      <div id="dev-panel"></div>
    </details>
    <script>
      const MAX_PHONE_WIDTH = 760;

      // A wide window loads this page again in a frame, so the app sees a phone's dimensions.
      if (window.innerWidth > MAX_PHONE_WIDTH) {
        document.body.className = 'wide';
        document.getElementById('dev-drawer').open = true;
        const frame = document.createElement('iframe');
        frame.title = 'Sotto';
        frame.src = `/index.html${window.location.search}`;
        document.getElementById('app').append(frame);
      } else {
        document.getElementById('dev-drawer').hidden = window !== window.parent;
        const script = document.createElement('script');
        script.src = '/app.js';
        document.body.append(script);
      }
    </script>
  </body>
</html>
