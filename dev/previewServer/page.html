<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Cardlark</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        background: #f5f4f1;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #loading {
        color: #5b6679;
        font: 15px Poppins-Regular;
        margin: auto;
        padding: 24px;
      }
    </style>
  </head>
  <body>
    <div id="root" data-api-url="<%- apiUrl %>">
      <p id="loading" role="status">
        Loading Cardlark. The first build takes about a minute.
      </p>
    </div>
    <script>
      // As on a device, the fonts are available before the first render.
      const loadFont = async name => {
        const font = new FontFace(name, `url(/fonts/${name}.ttf)`);
        document.fonts.add(await font.load());
      };

      const showBuildError = () => {
        document.getElementById('loading').textContent =
          'The bundle failed to build. The terminal shows the error.';
      };

      Promise.all('<%= fontNames %>'.split(',').map(loadFont)).then(() => {
        const script = document.createElement('script');
        script.src = '<%= bundlePath %>';
        script.onerror = showBuildError;
        document.body.append(script);
      });
    </script>
  </body>
</html>
