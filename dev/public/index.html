<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* Dark before any script runs, as the phone's splash screen is. */
      body {
        overflow: hidden;
        background: #0b0a0a;
        scrollbar-color: #80786f transparent;
      }
      #root {
        display: flex;
      }
      :is(button, [role='radio'], [role='switch']):focus-visible {
        outline-offset: 2px;
      }
      /* Text takes focus only to tell a screen reader where to start. */
      [tabindex='-1']:focus-visible {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
