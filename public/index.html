<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Courier Mileage</title>
    <!-- Inline, since a browser asks for an icon file again on each navigation, even offline. -->
    <link
      rel="icon"
      href="data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 16 16'%3E%3Crect width='16' height='16' rx='4'/%3E%3Cpath d='M4 12h6a2 2 0 0 0 0-4H6a2 2 0 0 1 0-4h6' fill='none' stroke='%2322C55E' stroke-width='2' stroke-linecap='round'/%3E%3C/svg%3E"
    />
    <style>
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* The tabs behind the one in front, which would still be painted and take the keyboard's focus. */
      [style*="z-index: -1"] > [aria-hidden="true"] {
        content-visibility: hidden;
      }
      /* The screens under the one in front keep their layout: a list whose rows have no height would draw them all. */
      [aria-hidden="true"][style*="display: none"] {
        display: flex !important;
        content-visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
