<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#0e283a" />
    <title>Group Chat Messenger</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #0e283a;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-color: #7f9bad80 transparent;
      }
      /* Two rings, so that one of them shows on any background. */
      :focus-visible {
        outline: 2px solid #fff;
        outline-offset: -2px;
        box-shadow: 0 0 0 2px #0b5c94;
      }
      textarea:focus-visible,
      input:focus-visible {
        outline: none;
        box-shadow: none;
      }
    </style>
  </head>
  <body>
    <noscript>Group Chat Messenger needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
