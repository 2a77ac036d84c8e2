<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <div id="root"></div>
    <div class="status-bar" aria-hidden="true">
      <svg viewBox="0 0 68 12" width="68" height="12" fill="currentColor">
        <path d="M0 8h3v4H0zM4.5 6h3v6h-3zM9 3.5h3V12H9zM13.5 1h3v11h-3z" />
        <path
          d="M23 4.6a9.5 9.5 0 0 1 13 0M25.6 7.6a5.7 5.7 0 0 1 7.8 0"
          fill="none"
          stroke="currentColor"
          stroke-width="1.9"
          stroke-linecap="round"
        />
        <circle cx="29.5" cy="10.4" r="1.6" />
        <rect
          x="43.5"
          y="1"
          width="21"
          height="10.5"
          rx="3"
          fill="none"
          stroke="currentColor"
          opacity=".5"
        />
        <rect x="45.2" y="2.7" width="17.6" height="7.1" rx="1.7" />
        <path d="M66 4.3a2 2 0 0 1 0 4z" opacity=".5" />
      </svg>
    </div>
    <div class="home-indicator" aria-hidden="true"></div>
  </body>
</html>
